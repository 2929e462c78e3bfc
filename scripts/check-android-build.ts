// Runs the steps of an Android build that need no Android SDK. All output goes to a temporary directory.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, statSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import moduleConfig from '../modules/vpn-engine/expo-module.config.json';

const PROJECT_DIRECTORY = resolve(__dirname, '..');
const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'modules/vpn-engine/plugin'];
const MAX_BYTECODE_BYTES = 4_000_000;

function runCli(workingDirectory: string, args: string[]): string {
  return execFileSync('npx', ['--no', '--', ...args], {
    cwd: workingDirectory,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Prebuild rewrites package.json and android/, so it runs on a copy. */
function checkPrebuild(copyDirectory: string): void {
  for (const inputPath of PREBUILD_INPUTS) {
    cpSync(join(PROJECT_DIRECTORY, inputPath), join(copyDirectory, inputPath), { recursive: true });
  }
  symlinkSync(join(PROJECT_DIRECTORY, 'node_modules'), join(copyDirectory, 'node_modules'));
  runCli(copyDirectory, ['expo', 'prebuild', '-p', 'android', '--no-install']);

  const buildScript = readFileSync(join(copyDirectory, 'android/app/build.gradle'), 'utf8');
  assert(buildScript.includes('release.gradle'), 'Prebuild did not apply the config plugin');
  console.log('Prebuild applies the config plugin.');
}

function checkAutolinking(): void {
  const output = runCli(PROJECT_DIRECTORY, [
    'expo-modules-autolinking',
    'resolve',
    '-p',
    'android',
    '--json',
  ]);
  const expectedClasses = [...moduleConfig.android.modules, 'app.tern.vpn.engine.VpnEnginePackage'];
  for (const className of expectedClasses) {
    assert(output.includes(`"${className}"`), `Autolinking did not find ${className}`);
  }
  console.log('Autolinking finds the native module.');
}

/** Returns the path of the release bytecode, which has its source map beside it. */
function exportBytecode(outputDirectory: string): string {
  runCli(PROJECT_DIRECTORY, [
    'expo',
    'export',
    '-p',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);

  const metadata = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'));
  return join(outputDirectory, metadata.fileMetadata.android.bundle);
}

function checkBytecodeSize(bytecodePath: string): void {
  const { size } = statSync(bytecodePath);
  assert(size <= MAX_BYTECODE_BYTES, `The bytecode has ${size} bytes, over ${MAX_BYTECODE_BYTES}`);
  console.log(`The bytecode has ${size} bytes.`);
}

function checkNoDevelopmentSources(sources: string[]): void {
  // This also proves the path format that the next assertion relies on.
  assert(sources.includes('/modules/vpn-engine/index.ts'), 'The export lacks the native binding');
  const developmentSources = sources.filter((source) => /^\/(dev|tests|bench)\//.test(source));
  assert.deepEqual(developmentSources, [], `The export holds ${developmentSources.join(', ')}`);
  console.log(`The export holds ${sources.length} sources, none from dev/, tests/ or bench/.`);
}

/** Expo's tree shaking removes `import 'name'` if the file's first import has bindings. */
function checkSideEffectImports(sources: string[]): void {
  const specifiers = sources
    .filter((source) => !source.startsWith('/node_modules/') && /\.tsx?$/.test(source))
    .map((source) => readFileSync(join(PROJECT_DIRECTORY, source), 'utf8'))
    .flatMap((code) => code.match(/(?<=^import ')[^']+/gm) ?? []);
  for (const specifier of specifiers) {
    const isBundled = sources.some((source) => source.startsWith(`/node_modules/${specifier}`));
    assert(isBundled, `The export lacks the side-effect import '${specifier}'`);
  }
  console.log(`The export holds the app's ${specifiers.length} side-effect imports.`);
}

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'tern-android-'));
try {
  checkPrebuild(join(temporaryDirectory, 'project'));
  checkAutolinking();

  const bytecodePath = exportBytecode(join(temporaryDirectory, 'export'));
  const sources: string[] = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8')).sources;
  checkNoDevelopmentSources(sources);
  checkSideEffectImports(sources);
  checkBytecodeSize(bytecodePath);
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
