/** Builds the release bundle of each platform, checks its content, and compiles it with hermesc. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import testLogins from '../dev/seed/test-logins.json';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'build';
const DEVELOPMENT_DIRECTORIES = [
  'dev',
  'e2e',
  'src/testing',
  'node_modules/react-native-web',
];
const DEVELOPMENT_STRINGS = [...Object.values(testLogins), '/dev/plan'];
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;

function runCommand(command: string, args: string[]): void {
  execFileSync(command, args, { stdio: 'inherit' });
}

function isDevelopmentSource(sourcePath: string): boolean {
  return DEVELOPMENT_DIRECTORIES.some(directory =>
    path.resolve(sourcePath).startsWith(path.resolve(directory) + path.sep),
  );
}

function checkReleaseContent(bundlePath: string, sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  if (!sources.includes(path.resolve('App.tsx'))) {
    throw new Error(`${sourceMapPath} does not list App.tsx by its path`);
  }
  const bundle = readFileSync(bundlePath, 'utf8');
  const violations = [
    ...sources.filter(isDevelopmentSource),
    ...DEVELOPMENT_STRINGS.filter(text => bundle.includes(text)),
  ];
  if (violations.length > 0) {
    throw new Error(`${bundlePath} contains ${violations.join(', ')}`);
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runCommand('node_modules/.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  checkReleaseContent(bundlePath, sourceMapPath);
  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  console.log(`${bytecodePath}: compiled; no dev code and no test login`);
}
