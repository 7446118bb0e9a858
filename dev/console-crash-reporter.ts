import type { CrashReporter } from '@/lib/device/crash-reporter';

export const consoleCrashReporter: CrashReporter = {
  setUser() {},
  captureError: (error) => console.error(error),
};
