const { transform } = require('esbuild');

/** A Metro minifier. It returns no source map, because `npm run build:web` exports none. */
module.exports = async function minifyModule({ code }) {
  return { code: (await transform(code, { minify: true, legalComments: 'none' })).code };
};
