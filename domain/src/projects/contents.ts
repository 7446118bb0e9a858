import type { RecordReader } from '../core/record-reader';

export function hasReceivedPayment(records: RecordReader, projectId: string): boolean {
  return records.list('invoices', { projectId }).some((invoice) => invoice.paidMinor > 0);
}

/** Counts the records that are deleted together with the project. */
export function countProjectContents(records: RecordReader, projectId: string) {
  const messages = records
    .list('threads', { projectId })
    .flatMap((thread) => records.list('messages', { threadId: thread.id }));

  return {
    items: records.list('items', { projectId }).length,
    tasks: records.list('tasks', { projectId }).length,
    milestones: records.list('milestones', { projectId }).length,
    files: records.list('files', { projectId }).length,
    messages: messages.length,
    invoices: records.list('invoices', { projectId }).length,
    timeEntries: records.list('timeEntries', { projectId }).length,
  };
}
