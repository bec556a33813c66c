import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const LOCAL_DIRECTORY = path.join(ROOT_DIRECTORY, '.local');
export const LOOPBACK_HOST = '127.0.0.1';

export type Environment = Record<string, string>;

/** The Expo CLI then needs no Expo account, and writes no second tsconfig.json into dev/. */
export const EXPO_SETTINGS: Environment = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

// A variable that is already set takes precedence over the file.
const environmentPath = path.join(ROOT_DIRECTORY, '.env');
if (existsSync(environmentPath)) {
  process.loadEnvFile(environmentPath);
}

export const MYSQL_URL = process.env.MYSQL_URL || 'mysql://root@127.0.0.1:3306';
export const REDIS_URL = process.env.REDIS_URL || 'redis://127.0.0.1:6379';

/** A missing program or service. Commands print its message without a stack trace. */
export class PrerequisiteError extends Error {}
