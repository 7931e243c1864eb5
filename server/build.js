const { buildSync } = require('esbuild');
const { dependencies } = require('./package.json');

// The domain package is TypeScript source, so it is bundled. Every other
// dependency is loaded from node_modules at run time.
buildSync({
  entryPoints: ['src/main.ts'],
  outfile: 'dist/main.mjs',
  format: 'esm',
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies).filter(name => name !== '@trivet/domain'),
});
