export interface CrashReporter {
  /** Reports carry the user's id and role, and nothing else about them. */
  setUser(user: { id: string; role: string } | null): void;
  captureError(error: unknown): void;
}
