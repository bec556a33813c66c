/** Exports the Android and iOS release bundles, and fails if one contains development code. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EXPO_SETTINGS, ROOT_DIRECTORY } from '../stack/environment';
import { runCommand } from '../stack/teardown';

const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|e2e|benchmarks)\/|^\/?src\/(.+\/)?testing\//;
const PLACEHOLDER_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  GOOGLE_MAPS_ANDROID_API_KEY: 'placeholder',
  GOOGLE_MAPS_IOS_API_KEY: 'placeholder',
  KAKAO_NATIVE_APP_KEY: 'placeholder',
  KAKAO_ANDROID_KEY_HASH: 'placeholder',
};

function exportBundles(outputDirectory: string): void {
  const args = ['expo', 'export', '--source-maps', `--output-dir=${outputDirectory}`];
  // React Native ships no Hermes compiler for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  execFileSync('npx', hasHermesCompiler ? args : [...args, '--no-bytecode'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...PLACEHOLDER_SETTINGS, ...EXPO_SETTINGS },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function listSources(outputDirectory: string, platform: string): string[] {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources);
}

runCommand(async (teardown) => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'skydure-'));
  teardown.add(() => rmSync(outputDirectory, { recursive: true }));
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) {
    const sources = listSources(outputDirectory, platform);
    // Without this, a change to the source map's path format would pass unnoticed.
    if (!sources.includes('/App.tsx')) {
      throw new Error(`The ${platform} source map does not list /App.tsx`);
    }
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
    if (forbiddenSources.length > 0) {
      throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
    }
    console.log(`${platform}: ${sources.length} modules, none of them development code`);
  }
});
