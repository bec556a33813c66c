import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';

import { PrerequisiteError, SERVER_DIRECTORY, type Environment } from './environment';

const STOP_TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 50;
const RETAINED_LINE_COUNT = 20;

export const runProgram = promisify(execFile);

type ProcessOptions = {
  name: string;
  command: [string, ...string[]];
  directory: string;
  environment: Environment;
  onOutput(line: string): void;
};

export type ManagedProcess = {
  name: string;
  pid: number;
  /** Rejects, with the last lines of output, if the process exits before stop() is called. */
  failure: Promise<never>;
  stop(): Promise<void>;
};

export async function startProcess(options: ProcessOptions): Promise<ManagedProcess> {
  const [program, ...args] = options.command;
  const child = spawn(program, args, {
    cwd: options.directory,
    env: { ...process.env, ...options.environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let lastLines: string[] = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => {
      lastLines = [...lastLines, line].slice(-RETAINED_LINE_COUNT);
      options.onOutput(`[${options.name}] ${line}`);
    });
  }
  await once(child, 'spawn');

  let isStopping = false;
  const exit = once(child, 'exit');
  const failure = new Promise<never>((_, reject) => {
    void exit.then(([code, signal]) => {
      if (!isStopping) {
        reject(new Error(`${options.name} exited (${signal ?? code}):\n${lastLines.join('\n')}`));
      }
    });
  });
  failure.catch(() => undefined);

  async function stop(): Promise<void> {
    isStopping = true;
    child.kill('SIGTERM');
    const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await exit;
    clearTimeout(timer);
  }

  return { name: options.name, pid: child.pid!, failure, stop };
}

/** Polls getValue and returns its first truthy result. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Promise<Value> | Value,
  timeoutMs = 120_000,
): Promise<NonNullable<Exclude<Value, false>>> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value as NonNullable<Exclude<Value, false>>;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}

export async function waitForUrl(url: string): Promise<void> {
  await waitUntil(url, () =>
    fetch(url).then(
      (response) => response.ok,
      () => false,
    ),
  );
}

/** Returns the interpreter of the server's Poetry environment. */
export async function findPython(): Promise<string> {
  // Child processes, such as Playwright's workers, inherit the result.
  process.env.SKYDURE_PYTHON ??= await queryPoetry();
  return process.env.SKYDURE_PYTHON;
}

async function queryPoetry(): Promise<string> {
  try {
    const options = { cwd: SERVER_DIRECTORY };
    const python = (await runProgram('poetry', ['env', 'info', '-e'], options)).stdout.trim();
    await runProgram(python, ['-c', 'import alembic']);
    return python;
  } catch (error) {
    throw new PrerequisiteError(
      (error as NodeJS.ErrnoException).syscall === 'spawn poetry'
        ? 'Poetry is not on PATH. Install it, then run: poetry -C server install'
        : "The server's packages are not installed. Run: poetry -C server install",
    );
  }
}
