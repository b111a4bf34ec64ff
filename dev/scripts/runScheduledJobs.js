import {runScheduledJobs} from '../../functions/src/scheduled/runScheduledJobs.js';
import {createDevServerContext} from '../serverContext.js';

runScheduledJobs(createDevServerContext());
