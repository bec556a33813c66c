import { createClient } from '@redis/client';
import mysql from 'mysql2/promise';

import { MYSQL_URL, PrerequisiteError, REDIS_URL } from './environment';

function buildUrl(scheme: string, databaseName: string): string {
  const url = new URL(MYSQL_URL.replace(/^[\w+]+:/, `${scheme}:`));
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Returns the SQLAlchemy URL of a database on the server at MYSQL_URL. */
export function buildDatabaseUrl(databaseName: string): string {
  return buildUrl('mysql+pymysql', databaseName);
}

function describeFailure(service: string, variable: string, url: string, error: unknown): string {
  const { code, message } = error as NodeJS.ErrnoException;
  return `${service} is not usable at ${new URL(url).host} (${code ?? message}). Start it, or set ${variable} in .env.`;
}

export async function queryMysql<Row>(
  statement: string,
  { databaseName = '', values = [] }: { databaseName?: string; values?: unknown[] } = {},
): Promise<Row[]> {
  const connection = await mysql
    .createConnection(buildUrl('mysql', databaseName))
    .catch((error) => {
      throw new PrerequisiteError(describeFailure('MySQL', 'MYSQL_URL', MYSQL_URL, error));
    });
  try {
    return (await connection.query(statement, values))[0] as Row[];
  } finally {
    await connection.end();
  }
}

export async function deleteRedisKeys(keyPrefix: string): Promise<void> {
  const client = await connectToRedis();
  for await (const keys of client.scanIterator({ MATCH: `${keyPrefix}*`, COUNT: 10_000 })) {
    if (keys.length > 0) {
      await client.del(keys);
    }
  }
  await client.close();
}

function connectToRedis() {
  return createClient({ url: REDIS_URL, socket: { reconnectStrategy: false } })
    .connect()
    .catch((error) => {
      throw new PrerequisiteError(describeFailure('Redis', 'REDIS_URL', REDIS_URL, error));
    });
}

export async function checkServices(): Promise<void> {
  await queryMysql('SELECT 1');
  await (await connectToRedis()).close();
}
