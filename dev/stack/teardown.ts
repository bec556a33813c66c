import { constants } from 'node:os';

import { PrerequisiteError } from './environment';

/** Cleanup steps, which run once each in the reverse order of their registration. */
export class Teardown {
  private readonly steps: (() => unknown)[] = [];
  private completion: Promise<void> | undefined;

  get hasStarted(): boolean {
    return this.completion !== undefined;
  }

  add(step: () => unknown): void {
    this.steps.push(step);
  }

  run(): Promise<void> {
    this.completion ??= this.runSteps();
    return this.completion;
  }

  private async runSteps(): Promise<void> {
    for (let step = this.steps.pop(); step; step = this.steps.pop()) {
      try {
        await step();
      } catch (error) {
        console.error('A cleanup step failed:', error);
      }
    }
  }
}

/** Runs the body of a command and cleans up when it returns, throws or receives a signal. */
export function runCommand(body: (teardown: Teardown) => Promise<void>): void {
  const teardown = new Teardown();
  const exit = (code?: number): Promise<void> =>
    teardown.run().then(() => process.exit(code ?? process.exitCode));
  const fail = (error: unknown): Promise<void> => {
    if (!teardown.hasStarted) {
      console.error(error instanceof PrerequisiteError ? error.message : error);
    }
    return exit(1);
  };
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => exit(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', fail);
  body(teardown).then(() => exit(), fail);
}
