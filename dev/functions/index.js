import {createFunctions} from '../../functions/src/createFunctions.js';
import {getDevAddresses} from '../addresses.js';
import {createDevServerAdapters} from './createDevServerAdapters.js';

const addresses = getDevAddresses({basePort: process.env.CREWSLIP_BASE_PORT});

export const {runOperation, runScheduledJobs} = createFunctions({
  createAdapters: () => createDevServerAdapters(addresses),
});
