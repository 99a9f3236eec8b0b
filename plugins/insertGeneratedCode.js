const { CodeGenerator } = require('expo/config-plugins');

/**
 * Returns a mod that inserts `code` `offset` lines after the line that matches `anchor`. It replaces an earlier
 * insertion with the same `tag`, and throws when Expo's template no longer contains `anchor`.
 */
module.exports = function insertGeneratedCode({ tag, anchor, offset, code }) {
  return (config) => {
    const src = config.modResults.contents;
    const options = { src, newSrc: code, tag, anchor, offset, comment: '//' };
    config.modResults.contents = CodeGenerator.mergeContents(options).contents;
    return config;
  };
};
