const { transformSync } = require('esbuild');

const banner = `'use strict';
const __importMeta = {
  dirname: module.path,
  filename: module.filename,
  get url() { return require('node:url').pathToFileURL(module.filename).href; },
};`;

/** Compiles a file for Jest as tsx does for the tools, so `import()` and `import.meta` work. */
exports.process = (source, path) =>
  transformSync(source, {
    sourcefile: path,
    loader: 'default',
    format: 'cjs',
    target: 'node24',
    jsx: 'automatic',
    sourcemap: true,
    supported: { 'dynamic-import': false },
    banner,
    define: { 'import.meta': '__importMeta' },
  });
