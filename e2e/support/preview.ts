import { once } from 'node:events';
import { readdirSync, statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { EXPO_SETTINGS, LOOPBACK_HOST, ROOT_DIRECTORY } from '../../dev/stack/environment';
import { runProgram } from '../../dev/stack/processes';
import type { Teardown } from '../../dev/stack/teardown';

const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');
const SOURCE_DIRECTORIES = ['src', 'dev/preview'];
const SOURCE_FILES = ['App.tsx', 'package-lock.json', 'babel.config.js', 'dev/app.json'];

function getModificationTime(filePath: string): number {
  return statSync(path.resolve(ROOT_DIRECTORY, filePath), { throwIfNoEntry: false })?.mtimeMs ?? 0;
}

function isBuildCurrent(): boolean {
  const buildTime = getModificationTime(path.join(BUILD_DIRECTORY, 'index.html'));
  const sourcePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' }).map(
      (name) => path.join(directory, name),
    ),
  );
  return [...SOURCE_FILES, ...sourcePaths].every((name) => getModificationTime(name) < buildTime);
}

/** Exports the preview if a source file has changed, serves it, and returns its URL. */
export async function servePreview(teardown: Teardown): Promise<string> {
  if (!isBuildCurrent()) {
    console.log('Building the preview');
    await runProgram('npx', ['expo', 'export', '--platform=web', '--no-minify'], {
      cwd: path.dirname(BUILD_DIRECTORY),
      env: { ...process.env, ...EXPO_SETTINGS },
    });
  }
  const server = createServer(sirv(BUILD_DIRECTORY)).listen(0, LOOPBACK_HOST);
  teardown.add(() => server.close());
  await once(server, 'listening');
  return `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
}
