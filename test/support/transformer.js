const { transformSync } = require('esbuild');

/** A Jest transformer. It is much faster than babel-preset-expo, and leaves the syntax that Node supports. */
exports.process = (sourceText, sourcePath) =>
  transformSync(sourceText, {
    loader: sourcePath.endsWith('.tsx') ? 'tsx' : 'ts',
    jsx: 'automatic',
    format: 'cjs',
    target: `node${process.versions.node}`,
    sourcefile: sourcePath,
    sourcemap: true,
    tsconfigRaw: { compilerOptions: { alwaysStrict: true } },
  });
