import { conflictReportSchema, type ConflictReport } from '@traklin/domain/calls/conflicts';
import { useState } from 'react';

import { hasErrorCode } from '@/lib/api/errors';

interface BookingAttempt {
  startsAt: string;
  allowClash?: boolean;
}

export interface ClashPrompt {
  startsAt: string;
  report: ConflictReport;
  /** Takes the next attempt, or null to abort. */
  onChoose: (attempt: BookingAttempt | null) => void;
}

/** Saves a call and, on a clash, waits for the user's choice. Show `clashPrompt` in a ClashSheet. */
export function useClashResolution() {
  const [clashPrompt, setClashPrompt] = useState<ClashPrompt | null>(null);

  async function requestNextAttempt(startsAt: string, error: unknown) {
    if (!hasErrorCode(error, 'call_clash')) throw error;
    const report = conflictReportSchema.parse(error.details);
    const nextAttempt = await new Promise<BookingAttempt | null>((onChoose) =>
      setClashPrompt({ startsAt, report, onChoose }),
    );
    setClashPrompt(null);
    return nextAttempt;
  }

  /** Resolves to the start that was saved, or to null if the user aborted. */
  async function saveBooking(
    startsAt: string,
    submitAttempt: (attempt: BookingAttempt) => Promise<unknown>,
  ): Promise<string | null> {
    let attempt: BookingAttempt | null = { startsAt };
    while (attempt) {
      try {
        await submitAttempt(attempt);
        return attempt.startsAt;
      } catch (error) {
        attempt = await requestNextAttempt(attempt.startsAt, error);
      }
    }
    return null;
  }

  return { saveBooking, clashPrompt };
}
