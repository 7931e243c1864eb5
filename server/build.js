const { buildSync } = require('esbuild');
const { dependencies } = require('./package.json');

// The domain package is TypeScript source, so it is bundled. Every other
// dependency is loaded from node_modules at run time.
buildSync({
  entryPoints: ['src/main.ts'],
  outfile: process.argv[2] ?? 'dist/main.mjs',
  format: 'esm',
  bundle: true,
  platform: 'node',
  target: 'node20',
  // Reports locate their fonts with require.resolve, which an ES module lacks.
  banner: {
    js: "import { createRequire } from 'node:module'; const require = createRequire(import.meta.url);",
  },
  external: Object.keys(dependencies).filter(name => name !== '@trivet/domain'),
});
