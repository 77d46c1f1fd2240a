// Usage: npm run check:release. Runs the steps of a release build that need no platform SDK.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import {
  findBundleViolations,
  findLinkViolations,
  PLATFORMS,
  type AutolinkingConfig,
  type Platform,
  type ReleaseBundle,
} from './releaseRules';

const OUTPUT_DIRECTORY = path.resolve('build/release');
const NATIVE_SOURCE_DIRECTORIES = ['android', 'ios', 'apple'];
const HERMES_EXECUTABLES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns the command's standard output. Throws if it exits with a non-zero code. */
function runReactNative(command: string, options: Record<string, string> = {}): string {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', command, ...flags], {
    encoding: 'utf8',
  });
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMES_EXECUTABLES[process.platform]}`;
  execFileSync(compilerPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
}

function readSourcePaths(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources.map(source => path.relative('.', source).replaceAll(path.sep, '/'));
}

function buildBundle(platform: Platform): ReleaseBundle {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runReactNative('bundle', {
    platform,
    dev: 'false',
    // Gradle and Xcode do not minify the input to Hermes either.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': path.join(OUTPUT_DIRECTORY, `${platform}-assets`),
  });
  compileBytecode(bundlePath, bytecodePath);

  const sourcePaths = readSourcePaths(sourceMapPath);
  const bytecodeBytes = statSync(bytecodePath).size;
  console.log(
    `${platform}: ${sourcePaths.length} modules, ${statSync(bundlePath).size} bytes of JavaScript, ` +
      `${bytecodeBytes} bytes of bytecode`,
  );
  return { platform, sourcePaths, bytecodeBytes };
}

function checkAutolinking(): string[] {
  const nativePackageNames = Object.keys(dependencies).filter(packageName =>
    NATIVE_SOURCE_DIRECTORIES.some(name => existsSync(`node_modules/${packageName}/${name}`)),
  );
  const config: AutolinkingConfig = JSON.parse(runReactNative('config'));
  console.log(`autolinking: ${nativePackageNames.length} native dependencies checked`);
  return findLinkViolations(nativePackageNames, config);
}

function runCodegen(): void {
  runReactNative('codegen', {
    platform: 'all',
    outputPath: path.join(OUTPUT_DIRECTORY, 'codegen'),
  });
  console.log('codegen: finished for both platforms');
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

runCodegen();
const violations = [
  ...checkAutolinking(),
  ...PLATFORMS.map(buildBundle).flatMap(findBundleViolations),
];

violations.forEach(violation => console.error(violation));
console.log(`${violations.length} violations`);
process.exitCode = violations.length === 0 ? 0 : 1;
