import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

export interface CrashReporter {
  /** Records an unexpected error that the app handled. */
  reportError(error: unknown): void;
}

/** Keeps error types and stack traces. Messages and attached values can quote a user's text. */
function removeFreeText(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const exceptions = event.exception?.values?.map((exception) => ({
    type: exception.type,
    stacktrace: exception.stacktrace,
    mechanism: exception.mechanism,
  }));
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    environment: event.environment,
    sdk: event.sdk,
    tags: event.tags,
    debug_meta: event.debug_meta,
    exception: { values: exceptions },
  };
}

/** Starts Sentry, which then also reports uncaught errors. Without a `dsn`, errors are only logged. */
export function startCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return { reportError: (error) => console.error(error) };
  }

  Sentry.init({
    dsn,
    release: `snagline@${Constants.expoConfig?.version}`,
    initialScope: { tags: { os: `${Platform.OS} ${Platform.Version}` } },
    // The native SDKs bypass `beforeSend`, and keep undeliverable reports on disk.
    enableNative: false,
    enableNativeNagger: false,
    // Breadcrumbs record request URLs, which contain search terms.
    maxBreadcrumbs: 0,
    sendClientReports: false,
    beforeSend: removeFreeText,
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
