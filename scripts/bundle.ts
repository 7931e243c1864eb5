// Builds the release JavaScript bundles and compiles them to Hermes bytecode,
// which needs neither the Android SDK nor Xcode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join, resolve, sep } from 'node:path';

const BUNDLE_NAMES = { android: 'index.android.bundle', ios: 'main.jsbundle' };

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(
  platform: string,
  outputDirectory: string,
  bundlePath: string,
): void {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      // As in the native builds: Hermes optimises the bytecode instead.
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${outputDirectory}`,
    ],
    { stdio: 'inherit' },
  );
}

function assertNoDevSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const devSources = sources.filter(source =>
    resolve(source).startsWith(resolve('dev') + sep),
  );
  if (devSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists files from dev/: ${devSources.join(', ')}`,
    );
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermesc is not available for ${process.platform}`);
  }
  execFileSync(
    join('node_modules/hermes-compiler/hermesc', hermescPath),
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

for (const [platform, bundleName] of Object.entries(BUNDLE_NAMES)) {
  const outputDirectory = join('build', platform);
  const bundlePath = join(outputDirectory, bundleName);
  const bytecodePath = `${bundlePath}.hbc`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  buildBundle(platform, outputDirectory, bundlePath);
  assertNoDevSources(`${bundlePath}.map`);
  compileBytecode(bundlePath, bytecodePath);
  console.log(`${bytecodePath}: ${statSync(bytecodePath).size} bytes`);
}
