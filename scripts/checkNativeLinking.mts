/** Runs the steps of a native build that need no SDK: autolinking and codegen. */
import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/native';
const PLATFORMS = ['android', 'ios'] as const;

type Platform = (typeof PLATFORMS)[number];

interface PackageManifest {
  dependencies: Record<string, string>;
  codegenConfig?: { name: string };
}

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function runReactNative(cliArguments: string[]): string {
  return execFileSync('node_modules/.bin/react-native', cliArguments, {
    encoding: 'utf8',
  });
}

function readPackageManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
}

function listNativeLibraries(): string[] {
  return Object.keys(readPackageManifest('.').dependencies).filter(name =>
    PLATFORMS.some(platform => existsSync(`node_modules/${name}/${platform}`)),
  );
}

function runAutolinking(): AutolinkingConfig {
  const output = runReactNative(['config']);
  writeFileSync(`${OUTPUT_DIRECTORY}/autolinking.json`, output);
  return JSON.parse(output);
}

/** Returns the base names of the output, which has a directory named after each codegen spec. */
function runCodegen(platform: Platform): Set<string> {
  const outputPath = `${OUTPUT_DIRECTORY}/${platform}`;
  runReactNative([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputPath}`,
  ]);
  const entries = readdirSync(outputPath, {
    recursive: true,
    encoding: 'utf8',
  });
  return new Set(entries.map(entry => path.basename(entry)));
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

const libraries = listNativeLibraries();
const autolinking = runAutolinking();
const failures: string[] = [];

for (const platform of PLATFORMS) {
  const generatedNames = runCodegen(platform);
  for (const library of libraries) {
    if (!autolinking.dependencies[library]?.platforms[platform]) {
      failures.push(`${library} is not autolinked for platform=${platform}`);
    }
    const { codegenConfig } = readPackageManifest(`node_modules/${library}`);
    if (codegenConfig && !generatedNames.has(codegenConfig.name)) {
      failures.push(
        `${library} has no codegen output for platform=${platform}`,
      );
    }
  }
}

if (failures.length > 0) {
  throw new Error(failures.join('\n'));
}
console.log(
  `${libraries.length} native libraries are linked on both platforms`,
);
