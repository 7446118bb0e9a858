import { deriveId } from '../core/derived-id';
import type { Call } from './records';

const LIST_MARKER = /^(?:[-*•–]|\d{1,2}[.)])(?:\s+|$)/;
const MAX_TASK_TITLE_LENGTH = 200;
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

export interface NoteLine {
  text: string;
  taskTitle: string;
  /** Derived from the call and the text, so that a line becomes at most one task. */
  taskId: string;
}

function truncateTaskTitle(text: string): string {
  if (text.length <= MAX_TASK_TITLE_LENGTH) return text;
  return `${text.slice(0, MAX_TASK_TITLE_LENGTH - 1).replace(TRAILING_HIGH_SURROGATE, '')}…`;
}

/** Splits the call's notes into distinct, non-empty lines without their list markers. */
export function listNoteLines(call: Pick<Call, 'id' | 'notes'>): NoteLine[] {
  const texts = call.notes.split('\n').map((line) => line.trim().replace(LIST_MARKER, ''));
  return [...new Set(texts)].filter(Boolean).map((text) => ({
    text,
    taskTitle: truncateTaskTitle(text),
    taskId: deriveId(call.id, 'task', text),
  }));
}
