import { ROOT_DIRECTORY } from '../stack/environment';
import { startProcess, waitForUrl, type ManagedProcess } from '../stack/processes';
import type { Teardown } from '../stack/teardown';

type MetroOptions = {
  target: 'phone' | 'preview';
  port: number;
  isLan: boolean;
  apiUrl: string;
  onOutput(line: string): void;
};

export async function startMetro(
  { target, port, isLan, apiUrl, onOutput }: MetroOptions,
  teardown: Teardown,
): Promise<ManagedProcess> {
  const projectArguments = target === 'phone' ? ['.', '--dev-client'] : ['dev'];
  let isReady = false;
  const metro = await startProcess({
    name: target,
    command: [
      process.execPath,
      require.resolve('expo/bin/cli'),
      ...['start', ...projectArguments, `--port=${port}`, isLan ? '--lan' : '--localhost'],
    ],
    directory: ROOT_DIRECTORY,
    environment: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: apiUrl },
    // The start-up banner repeats the summary. A failed start reports its output.
    onOutput: (line) => isReady && onOutput(line),
  });
  teardown.add(metro.stop);
  await Promise.race([waitForUrl(`http://localhost:${port}/status`), metro.failure]);
  isReady = true;
  return metro;
}
