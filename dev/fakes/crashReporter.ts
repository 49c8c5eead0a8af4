import type { CrashReporter } from '@/services/device/crashReporter';

export interface FakeCrashReporter extends CrashReporter {
  errors: unknown[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const errors: unknown[] = [];
  return { errors, reportError: (error) => void errors.push(error) };
}
