import * as Sentry from '@sentry/react-native';

import { createNativeCrashReporterAdapter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

function getSentryOptions(dsn = 'https://key@sentry.example.com/1') {
  createNativeCrashReporterAdapter(dsn);
  return jest.mocked(Sentry.init).mock.lastCall![0];
}

function scrubEvent(event: Omit<Sentry.ErrorEvent, 'type'>) {
  return getSentryOptions().beforeSend!({ type: undefined, ...event }, {});
}

it.each(['01012345678', '010-1234-5678', '+82 10 1234 5678', '010.1234.5678', '010) 1234 - 5678'])(
  'removes %s from an exception message',
  (phoneNumber) => {
    const event = scrubEvent({
      exception: { values: [{ value: `Invalid ${phoneNumber} in row 12` }] },
    });

    expect(event).toEqual({ exception: { values: [{ value: 'Invalid [redacted] in row 12' }] } });
  },
);

it('drops every field that can carry app data', () => {
  const event = scrubEvent({
    event_id: '12345678901234567890123456789012',
    message: 'Owner 010-1234-5678',
    breadcrumbs: [{ message: '010-1234-5678' }],
    extra: { __serialized__: { phone: '010-1234-5678' } },
    request: { data: '{"phone":"010-1234-5678"}' },
    user: { username: '010-1234-5678' },
  });

  expect(event).toEqual({
    event_id: '12345678901234567890123456789012',
    message: 'Owner [redacted]',
  });
});

it('records no breadcrumbs, which native crash reports would include unscrubbed', () => {
  expect(getSentryOptions()).toMatchObject({ maxBreadcrumbs: 0, sendDefaultPii: false });
});

it('is disabled without a DSN', () => {
  expect(getSentryOptions('').enabled).toBe(false);
});
