const config = require('../createMetroConfig')(__dirname);

// Metro's default on a two-core machine is one worker.
config.maxWorkers = Math.max(config.maxWorkers, 2);
// Terser and Metro's own renaming pass would take over a third of a cold build.
config.transformer.minifierPath = require.resolve('./minifier');
config.transformer.optimizationSizeLimit = 0;

module.exports = config;
