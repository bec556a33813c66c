import { randomBytes } from 'node:crypto';
import { appendFileSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';

import { LOCAL_DIRECTORY, LOOPBACK_HOST, type Environment } from './environment';
import { checkServices, deleteRedisKeys, queryMysql } from './services';
import { startStack, type Stack } from './stack';
import type { Teardown } from './teardown';

type TemporaryStackOptions = {
  /** The processes' output goes to .local/<logName>.log. */
  logName: string;
  apiCount?: number;
  settings?: Environment;
};

/** Starts a stack on free ports. Teardown also deletes its database, Redis keys and files. */
export async function startTemporaryStack(
  { logName, apiCount = 1, settings }: TemporaryStackOptions,
  teardown: Teardown,
): Promise<Stack> {
  await checkServices();
  const name = `skydure_test_${randomBytes(4).toString('hex')}`;
  const directory = mkdtempSync(path.join(tmpdir(), 'skydure-'));
  teardown.add(() => rmSync(directory, { recursive: true }));
  teardown.add(() => deleteRedisKeys(`${name}:`));
  teardown.add(() => queryMysql('DROP DATABASE IF EXISTS ??', { values: [name] }));

  const logPath = path.join(LOCAL_DIRECTORY, `${logName}.log`);
  mkdirSync(LOCAL_DIRECTORY, { recursive: true });
  writeFileSync(logPath, '');
  const portOptions = { host: LOOPBACK_HOST };
  return startStack(
    {
      name,
      directory,
      apiHost: LOOPBACK_HOST,
      apiPorts: await Promise.all(Array.from({ length: apiCount }, () => getPort(portOptions))),
      settings: {
        SIGNING_SECRET: randomBytes(32).toString('hex'),
        PASSWORD_HASH_ROUNDS: '4',
        ...settings,
      },
      onOutput: (line) => appendFileSync(logPath, `${line}\n`),
    },
    teardown,
  );
}
