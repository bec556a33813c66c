import * as Sentry from '@sentry/react-native';

import { redactPhoneNumbers } from '../domain/redaction';

export type CrashReporterAdapter = {
  reportError(error: unknown): void;
};

/** Keeps the stack traces and removes every field that can carry an owner's phone number. */
function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { breadcrumbs, extra, logentry, request, user, ...scrubbedEvent } = event;
  if (scrubbedEvent.message) scrubbedEvent.message = redactPhoneNumbers(scrubbedEvent.message);
  for (const exception of scrubbedEvent.exception?.values ?? []) {
    if (exception.value) exception.value = redactPhoneNumbers(exception.value);
  }
  return scrubbedEvent;
}

/** Native crashes bypass `beforeSend`, so nothing personal may ever be put in Sentry's scope. */
export function createNativeCrashReporterAdapter(dsn: string): CrashReporterAdapter {
  Sentry.init({
    dsn,
    enabled: dsn !== '',
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
