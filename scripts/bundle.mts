import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

function assertNoDevelopmentSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const developmentSources = sources.filter(source =>
    source.startsWith(path.resolve('dev') + path.sep),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `the release bundle includes ${developmentSources.join(', ')}`,
    );
  }
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  mkdirSync(outputDirectory, { recursive: true });
  execFileSync(
    'node_modules/.bin/react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=true',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${outputDirectory}`,
    ],
    { stdio: 'inherit' },
  );
  assertNoDevelopmentSources(`${bundlePath}.map`);
  execFileSync(
    HERMESC_PATH,
    ['-O', '-w', '-emit-binary', `-out=${bundlePath}.hbc`, bundlePath],
    { stdio: 'inherit' },
  );
  console.log(`${bundlePath}: ${statSync(bundlePath).size} bytes`);
}
