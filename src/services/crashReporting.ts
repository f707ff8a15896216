import * as Sentry from '@sentry/react-native';

/** Keeps the type and stack of each exception. Messages and breadcrumbs can quote what a user typed, so they go. */
export function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { user, request, extra, breadcrumbs, message, logentry, ...remainingFields } = event;
  const exceptions = event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
    type,
    stacktrace,
    mechanism,
  }));
  return { ...remainingFields, exception: { values: exceptions } };
}

export function startCrashReporting(dsn: string | undefined): void {
  // maxBreadcrumbs also applies to native crash reports, which bypass beforeSend.
  Sentry.init({ dsn, enabled: Boolean(dsn), sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: scrubEvent });
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
