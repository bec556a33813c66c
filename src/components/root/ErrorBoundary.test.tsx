import { screen, userEvent } from '@testing-library/react-native';

import { FakeCrashReporterAdapter } from '../../testing/fakeDevice';
import { renderComponent } from '../../testing/renderComponent';
import { Text } from '../Text';
import { ErrorBoundary } from './ErrorBoundary';

it('reports a render error and recovers on Reopen', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const crashReporter = new FakeCrashReporterAdapter();
  let isBroken = true;
  function Content() {
    if (isBroken) throw new Error('render failed');
    return <Text>Recovered</Text>;
  }
  await renderComponent(
    <ErrorBoundary crashReporter={crashReporter}>
      <Content />
    </ErrorBoundary>,
  );

  isBroken = false;
  await userEvent.press(screen.getByRole('button', { name: 'Reopen' }));

  expect(crashReporter.reportedErrors).toEqual([new Error('render failed')]);
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
