// The development build is made from the repository root, which is where config plugins run.
const { plugins, ...appConfig } = require('../../app.json').expo;

module.exports = appConfig;
