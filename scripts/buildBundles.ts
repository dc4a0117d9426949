import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTECODE_BYTES = 12e6;
const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Writes the release bundle of `platform` and compiles it to Hermes bytecode, as a phone build does. */
function buildBundle(platform: 'android' | 'ios'): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  const bundleOptions = [
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
  ];
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'bundle', ...bundleOptions], {
    stdio: 'inherit',
  });
  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`;
  execFileSync(hermescPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });

  const byteCount = statSync(bytecodePath).size;
  console.log(`${bytecodePath}: ${(byteCount / 1e6).toFixed(2)} MB`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(`${bytecodePath} has ${byteCount} bytes, which exceeds ${MAX_BYTECODE_BYTES}`);
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBundle('android');
buildBundle('ios');
