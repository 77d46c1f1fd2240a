export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

const BYTECODE_LIMIT_BYTES = 5_000_000;
const FORBIDDEN_SOURCE = /^(dev|test)\/|(^|\/)node_modules\/(sql\.js|react-native-web)\//;

export interface ReleaseBundle {
  platform: Platform;
  /** The bundled modules, relative to the project root and with forward slashes. */
  sourcePaths: string[];
  bytecodeBytes: number;
}

/** The part of the output of `react-native config` that lists the autolinked packages. */
export interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

/** Loaded with `import()`, so a bundler that splits code would leave it out. */
const CONTENT_SOURCE_PATH = 'content/allChapters.ts';

export function findBundleViolations(bundle: ReleaseBundle): string[] {
  const violations = bundle.sourcePaths
    .filter(sourcePath => FORBIDDEN_SOURCE.test(sourcePath))
    .map(sourcePath => `bundle contains ${sourcePath}`);
  if (!bundle.sourcePaths.includes(CONTENT_SOURCE_PATH)) {
    violations.push(`bundle lacks ${CONTENT_SOURCE_PATH}`);
  }
  if (bundle.bytecodeBytes >= BYTECODE_LIMIT_BYTES) {
    violations.push(
      `bytecode is ${bundle.bytecodeBytes} bytes, expected under ${BYTECODE_LIMIT_BYTES}`,
    );
  }
  return violations.map(violation => `${bundle.platform}: ${violation}`);
}

export function findLinkViolations(packageNames: string[], config: AutolinkingConfig): string[] {
  return packageNames.flatMap(packageName =>
    PLATFORMS.filter(platform => !config.dependencies[packageName]?.platforms[platform]).map(
      platform => `${platform}: ${packageName} is not autolinked`,
    ),
  );
}
