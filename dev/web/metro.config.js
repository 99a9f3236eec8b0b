const config = require('../createMetroConfig')(__dirname);

// Metro's default on a two-core machine is one worker.
module.exports = { ...config, maxWorkers: Math.max(config.maxWorkers, 2) };
