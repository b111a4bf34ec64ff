import {seedBusiness} from '../seed/seedBusiness.js';
import {createDevServerContext} from '../serverContext.js';

seedBusiness(createDevServerContext());
