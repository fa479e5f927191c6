import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdirSync, statSync} from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import {checkLazyLoading} from './ios/checkLazyLoading';
import {readJson, readText} from './ios/files';
import {runReactNativeCli} from './ios/runReactNativeCli';

const BUNDLE_PATH = 'build/main.jsbundle';
const SOURCE_MAP_PATH = 'build/main.jsbundle.map';
const BYTECODE_PATH = 'build/main.hbc';

const UNRELEASED_SOURCE_PATTERN = /^(dev|test|hub)\//;

function buildBundle(): void {
  mkdirSync(path.dirname(BUNDLE_PATH), {recursive: true});
  runReactNativeCli([
    'bundle',
    '--platform=ios',
    '--dev=false',
    '--minify=true',
    '--entry-file=index.js',
    `--bundle-output=${BUNDLE_PATH}`,
    `--sourcemap-output=${SOURCE_MAP_PATH}`,
  ]);
}

function readSourcePaths(): string[] {
  const {sources} = readJson(
    SOURCE_MAP_PATH,
    v.object({sources: v.array(v.string())}),
  );
  return sources.map(source => path.relative('.', source));
}

function checkBundleSources(sourcePaths: string[]): void {
  const unreleasedSources = sourcePaths.filter(sourcePath =>
    UNRELEASED_SOURCE_PATTERN.test(sourcePath),
  );

  assert(
    unreleasedSources.length === 0,
    `${BUNDLE_PATH} includes ${unreleasedSources.join(', ')}`,
  );
}

function compileBytecode(): void {
  const binaryDirectory =
    process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';

  // -w silences the warning about each global that React Native defines at run time.
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${binaryDirectory}/hermesc`,
    [
      '-emit-binary',
      '-O',
      '-w',
      '-max-diagnostic-width=120',
      '-out',
      BYTECODE_PATH,
      BUNDLE_PATH,
    ],
    {stdio: 'inherit'},
  );
}

function printFileSize(filePath: string): void {
  const sizeMb = statSync(filePath).size / 1_000_000;
  console.log(`${filePath}: ${sizeMb.toFixed(2)} MB`);
}

async function bundleIos(): Promise<void> {
  buildBundle();
  printFileSize(BUNDLE_PATH);

  const sourcePaths = readSourcePaths();
  checkBundleSources(sourcePaths);
  await checkLazyLoading(readText(BUNDLE_PATH), sourcePaths);

  compileBytecode();
  printFileSize(BYTECODE_PATH);
}

void bundleIos();
