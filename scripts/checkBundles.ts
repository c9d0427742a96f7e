// Builds the phone bundles with Metro. This catches imports that only the browser accepts, syntax
// that Hermes refuses and development code in a release, and prints each bundle's size.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

type Platform = 'ios' | 'android';

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMES_COMPILER_PATH = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx' : 'linux64'
}-bin/hermesc`;

const PRODUCTION_SOURCE =
  /^(index\.js|App\.tsx|app\.json|src\/|assets\/|node_modules\/|__prelude__)/;

function runCommand(command: string, commandArguments: string[]) {
  execFileSync(command, commandArguments, { stdio: ['ignore', 'ignore', 'inherit'] });
}

function buildBundle(platform: Platform, variant: 'release' | 'debug'): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}-${variant}.js`);
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${variant === 'release' ? 'index.js' : 'dev/index.ts'}`,
    `--dev=${variant === 'debug'}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

function assertOnlyProductionSources(bundlePath: string) {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const unexpectedPaths = sources
    .map(source => path.relative('.', source))
    .filter(source => !PRODUCTION_SOURCE.test(source));
  if (unexpectedPaths.length > 0) {
    throw new Error(`${bundlePath} contains development code: ${unexpectedPaths.join(', ')}`);
  }
}

function compileBytecode(bundlePath: string): string {
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  // As in a release build, the source map takes the debug information out of the bytecode.
  const flags = ['-emit-binary', '-O', '-output-source-map', '-w'];
  runCommand(HERMES_COMPILER_PATH, [...flags, '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}

function printSize(filePath: string) {
  console.log(`${filePath.padEnd(40)} ${(statSync(filePath).size / 1e6).toFixed(2)} MB`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android'] as const) {
  const bundlePath = buildBundle(platform, 'release');
  assertOnlyProductionSources(bundlePath);
  printSize(bundlePath);
  printSize(compileBytecode(bundlePath));
}
printSize(buildBundle('android', 'debug'));
