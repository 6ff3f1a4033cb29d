// Builds and compiles both release bundles as the native builds do, and fails if either one
// contains development or server-only code.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { findForbiddenModules, listPackagesBySize } from './bundleContents.js';

const PROJECT_ROOT = fileURLToPath(new URL('..', import.meta.url));
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/bundles');
const EXPO_CLI = path.join(PROJECT_ROOT, 'node_modules/expo/bin/cli');
const HERMES_BINARIES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMES_COMPILER = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  HERMES_BINARIES[process.platform],
);
const PRINTED_PACKAGE_COUNT = 10;

const runCommand = (command, commandArguments) =>
  execFileSync(command, commandArguments, {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

const formatSize = byteCount => `${(byteCount / 1e6).toFixed(2)} MB`;

const buildBundle = platform => {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runCommand(process.execPath, [
    EXPO_CLI,
    'export:embed',
    ...['--platform', platform],
    ...['--entry-file', 'index.js'],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
  ]);
  runCommand(HERMES_COMPILER, [
    ...['-emit-binary', '-O', '-w', '-output-source-map'],
    ...['-out', bytecodePath, bundlePath],
  ]);

  return {
    bytecodeSize: statSync(bytecodePath).size,
    sourceMap: JSON.parse(readFileSync(sourceMapPath, 'utf8')),
  };
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['android', 'ios']) {
  const { bytecodeSize, sourceMap } = buildBundle(platform);

  console.log(`${platform}: ${formatSize(bytecodeSize)} of Hermes bytecode. Largest sources:`);
  for (const { name, sourceSize } of listPackagesBySize(sourceMap).slice(
    0,
    PRINTED_PACKAGE_COUNT,
  )) {
    console.log(`  ${formatSize(sourceSize)}  ${name}`);
  }

  for (const modulePath of findForbiddenModules(sourceMap)) {
    console.error(`The ${platform} release bundle must not contain ${modulePath}`);
    process.exitCode = 1;
  }
}
