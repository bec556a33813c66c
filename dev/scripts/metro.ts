import { EXPO_SETTINGS, ROOT_DIRECTORY } from '../stack/environment';
import { startProcess, waitForUrl, type ManagedProcess } from '../stack/processes';
import type { Teardown } from '../stack/teardown';

type MetroOptions = {
  target: 'phone' | 'preview';
  port: number;
  isLan: boolean;
  apiUrl: string;
  onOutput(line: string): void;
};

// The start-up banner repeats the summary.
const BANNER_PATTERN = /^\[\w+\] ($|Networking|Starting|Skipping|Waiting on|Logs for)/;

export async function startMetro(
  { target, port, isLan, apiUrl, onOutput }: MetroOptions,
  teardown: Teardown,
): Promise<ManagedProcess> {
  const projectArguments = target === 'phone' ? ['.', '--dev-client'] : ['dev'];
  const metro = await startProcess({
    name: target,
    command: [
      process.execPath,
      require.resolve('expo/bin/cli'),
      ...['start', ...projectArguments, `--port=${port}`, isLan ? '--lan' : '--localhost'],
    ],
    directory: ROOT_DIRECTORY,
    environment: { ...EXPO_SETTINGS, EXPO_PUBLIC_API_URL: apiUrl },
    onOutput: (line) => BANNER_PATTERN.test(line) || onOutput(line),
  });
  teardown.add(metro.stop);
  await Promise.race([waitForUrl(`http://localhost:${port}/status`), metro.failure]);
  return metro;
}
