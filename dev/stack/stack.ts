/** The server with everything that it talks to, for `npm run dev`, Playwright and benchmarks. */
import { mkdirSync } from 'node:fs';
import { hostname } from 'node:os';
import path from 'node:path';

import { startMailSink, type ReceivedMail } from '../mail/mailSink';
import { SMSC_CREDENTIALS, startSmsc, type ReceivedMessage } from '../smsc/startSmsc';
import { LOOPBACK_HOST, REDIS_URL, SERVER_DIRECTORY, type Environment } from './environment';
import { appendToInbox } from './inbox';
import { findPython, runProgram, startProcess, waitForUrl, type ManagedProcess } from './processes';
import { buildDatabaseUrl, checkServices, queryMysql } from './services';
import type { Teardown } from './teardown';

type StackOptions = {
  /** The database name, which is also the Redis key prefix. */
  name: string;
  /** Holds the file store, beat's schedule and the received mails and messages. */
  directory: string;
  apiHost: string;
  /** One API process starts on each port. */
  apiPorts: number[];
  /** Server settings, which override DEFAULT_SETTINGS. */
  settings: Environment;
  onOutput(line: string): void;
  onMail?(mail: ReceivedMail): void;
  onMessage?(message: ReceivedMessage): void;
};

/** The part of a stack that can be passed to another process. */
export type StackAddress = {
  apiUrls: [string, ...string[]];
  databaseName: string;
  directory: string;
};

export type Stack = StackAddress & {
  /** The settings of the server processes. */
  environment: Environment;
  /** Named api1, api2, worker, gateway and beat. */
  processes: ManagedProcess[];
};

const DEFAULT_SETTINGS: Environment = {
  CORS_ORIGINS: '["*"]',
  LOG_LEVEL: 'WARNING',
  // Containers and CI run as root, which Celery warns about at length.
  PYTHONWARNINGS: "ignore:You're running the worker with superuser",
  MAIL_FROM: 'skydure@example.com',
  SEND_WINDOW_START_HOUR: '0',
  SEND_WINDOW_END_HOUR: '24',
  SEND_DELAY_SECONDS: '3',
  DEFAULT_SENDER_NUMBER: '0635400000',
  SMPP_RATE_PER_SECOND: '200',
  SMPP_RECONNECT_SECONDS: '1',
  RATE_LIMIT_SIGN_IN_PER_IP: '100000/minute',
  RATE_LIMIT_SIGN_UP_PER_IP: '100000/minute',
  RATE_LIMIT_RESET_PER_IP: '100000/minute',
};

// Celery's prefork pool is unsafe on macOS and unavailable on Windows.
const WORKER_POOL = process.platform === 'linux' ? 'prefork' : 'threads';

/** Starts the mail sink and the SMS simulator, and returns the settings that address them. */
async function startReceivers(options: StackOptions, teardown: Teardown): Promise<Environment> {
  const mailSink = await startMailSink(LOOPBACK_HOST, (mail) => {
    appendToInbox(options.directory, 'mails', mail);
    options.onMail?.(mail);
  });
  teardown.add(mailSink.stop);
  const smsc = await startSmsc({
    port: 0,
    onMessage(message) {
      appendToInbox(options.directory, 'messages', message);
      options.onMessage?.(message);
    },
  });
  teardown.add(() => smsc.stop());
  return {
    SMTP_HOST: LOOPBACK_HOST,
    SMTP_PORT: String(mailSink.port),
    SMTP_TLS: 'none',
    SMTP_USERNAME: '',
    SMPP_HOST: LOOPBACK_HOST,
    SMPP_PORT: String(smsc.port),
    SMPP_TLS: 'false',
    SMPP_SYSTEM_ID: SMSC_CREDENTIALS.systemId,
    SMPP_PASSWORD: SMSC_CREDENTIALS.password,
  };
}

/** Returns the arguments of `python -m` by process name. */
function buildCommands({ apiHost, apiPorts, directory }: StackOptions): [string, string[]][] {
  const api = ['uvicorn', '--factory', 'skydure.api:create_app', `--host=${apiHost}`];
  const celery = ['celery', '--quiet', '--app=skydure.worker'];
  const buildWorker = (queue: string, pool: string): string[] => [
    ...celery,
    ...['worker', `--queues=${queue}`, `--pool=${pool}`, `--hostname=${queue}@${hostname()}`],
    ...['--concurrency=2', '--without-mingle', '--without-gossip'],
  ];
  return [
    ...apiPorts.map((port, index): [string, string[]] => [
      `api${index + 1}`,
      [...api, `--port=${port}`, '--log-level=warning'],
    ]),
    ['worker', buildWorker('default', WORKER_POOL)],
    ['gateway', buildWorker('messages', 'solo')],
    ['beat', [...celery, 'beat', `--schedule=${path.join(directory, 'beat-schedule')}`]],
  ];
}

/** Creates and migrates the database, and resolves when every API process is ready. */
export async function startStack(options: StackOptions, teardown: Teardown): Promise<Stack> {
  const { name, directory, apiHost, apiPorts, onOutput } = options;
  const python = await findPython();
  await checkServices();
  const fileStoreDirectory = path.join(directory, 'files');
  mkdirSync(fileStoreDirectory, { recursive: true });
  const environment = {
    ...DEFAULT_SETTINGS,
    ...options.settings,
    ...(await startReceivers(options, teardown)),
    DATABASE_URL: buildDatabaseUrl(name),
    REDIS_URL,
    REDIS_KEY_PREFIX: `${name}:`,
    FILE_STORE_DIRECTORY: fileStoreDirectory,
  };

  await queryMysql('CREATE DATABASE IF NOT EXISTS ??', { values: [name] });
  await runProgram(python, ['-m', 'alembic', 'upgrade', 'head'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
  });

  const processes: ManagedProcess[] = [];
  teardown.add(() => Promise.all(processes.map(({ stop }) => stop())));
  for (const [processName, args] of buildCommands(options)) {
    processes.push(
      await startProcess({
        name: processName,
        command: [python, '-m', ...args],
        directory: SERVER_DIRECTORY,
        environment,
        onOutput,
      }),
    );
  }

  const urlHost = apiHost === '0.0.0.0' ? LOOPBACK_HOST : apiHost;
  const apiUrls = apiPorts.map((port) => `http://${urlHost}:${port}`) as Stack['apiUrls'];
  await Promise.race([
    Promise.all(apiUrls.map((url) => waitForUrl(`${url}/ready`))),
    ...processes.map(({ failure }) => failure),
  ]);
  return { apiUrls, databaseName: name, directory, environment, processes };
}
