// CommonJS, because it can export every function without listing their names.
const {createFunctions} = require('../../functions/src/createFunctions.js');
const {createDevServerAdapters} = require('../serverContext.js');

module.exports = createFunctions({createAdapters: createDevServerAdapters});
