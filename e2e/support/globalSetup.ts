import type { StackAddress } from '../../dev/stack/stack';
import { Teardown } from '../../dev/stack/teardown';
import { startTemporaryStack } from '../../dev/stack/temporaryStack';
import { servePreview } from './preview';

export default async function startServers(): Promise<() => Promise<void>> {
  const teardown = new Teardown();
  // Playwright skips the returned teardown function when a signal interrupts the setup.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => teardown.run().then(() => process.exit(1)));
  }
  try {
    process.env.E2E_PREVIEW_URL = await servePreview(teardown);
    const { apiUrls, databaseName, directory } = await startTemporaryStack(
      { logName: 'e2e', apiCount: 2 },
      teardown,
    );
    const address: StackAddress = { apiUrls, databaseName, directory };
    process.env.E2E_STACK = JSON.stringify(address);
  } catch (error) {
    await teardown.run();
    throw error;
  }
  return () => teardown.run();
}
