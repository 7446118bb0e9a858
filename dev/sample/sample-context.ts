import type { ApiUser } from './api-user';
import type { SampleRole } from './people';

export const SAMPLE_TIME_ZONE = 'Asia/Jerusalem';

export interface SampleContext {
  users: Record<Exclude<SampleRole, 'emptyStudioAdmin'>, ApiUser>;
  /** The studio's date, `YYYY-MM-DD`. */
  today: string;
}
