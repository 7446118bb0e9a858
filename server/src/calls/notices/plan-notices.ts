import { hasDeclined, isExpectedInCall } from '@traklin/domain/calls/participants';
import type { Call } from '@traklin/domain/calls/records';
import { isRescheduled } from '@traklin/domain/calls/revisions';
import { compareByStart } from '@traklin/domain/calls/series';

export interface CallChange {
  before?: Call;
  after: Call;
}

/** `occurrence` is the delayed invitation to a later call of a series. */
type NoticeKind = 'invited' | 'occurrence' | 'rescheduled' | 'updated' | 'cancelled' | 'removed';

export interface CallNotice {
  kind: NoticeKind;
  recipientId: string;
  call: Call;
  previousCall?: Call;
  /** The later occurrences that the same change affects, listed in the mail. */
  followingCalls: Call[];
  /** True when another notice announces the change and this one only carries an attachment. */
  isAttachmentOnly: boolean;
}

export function isCancellation(kind: NoticeKind): boolean {
  return kind === 'cancelled' || kind === 'removed';
}

function getNoticeKind({ before, after }: CallChange, userId: string): NoticeKind | null {
  if (after.status === 'done') return null;
  if (!before || !isExpectedInCall(before, userId)) {
    return isExpectedInCall(after, userId) ? 'invited' : null;
  }
  if (!after.participantIds.includes(userId)) return 'removed';
  if (after.status === 'cancelled') return 'cancelled';
  // A REQUEST would put the declined call, and its alarm, back in the user's calendar.
  if (hasDeclined(after, userId)) return null;
  if (isRescheduled(before, after)) return 'rescheduled';
  if (hasDeclined(before, userId)) return 'invited';
  if (after.invitationSent && !before.invitationSent) return 'occurrence';

  const describedFields = ['title', 'agenda', 'medium'] as const;
  return describedFields.some((field) => before[field] !== after[field]) ? 'updated' : null;
}

function listNotices(change: CallChange): CallNotice[] {
  const { before, after } = change;
  const userIds = new Set([...(before?.participantIds ?? []), ...after.participantIds]);
  return [...userIds].flatMap((recipientId) => {
    const kind = getNoticeKind(change, recipientId);
    if (!kind) return [];
    // A removed participant must not learn what else changed in the same write.
    const isRemoved = before && !after.participantIds.includes(recipientId);
    const call = isRemoved ? { ...before, sequence: after.sequence } : after;
    return [
      {
        kind,
        recipientId,
        call,
        previousCall: before,
        followingCalls: [],
        isAttachmentOnly: false,
      },
    ];
  });
}

/**
 * Returns the notices for one write. A change to a series is announced once per recipient. Mail
 * clients read one event per message, so each further occurrence that is already in the recipient's
 * calendar gets a message of its own.
 */
export function planNotices(changes: CallChange[]): CallNotice[] {
  const notices = [...changes]
    .sort((first, second) => compareByStart(first.after, second.after))
    .flatMap(listNotices);

  const announcements = new Map<string, CallNotice>();
  const attachmentNotices: CallNotice[] = [];
  for (const notice of notices) {
    const { kind, recipientId, call } = notice;
    const key = [kind, recipientId, call.seriesId ?? call.id].join('/');
    const announcement = announcements.get(key);
    if (!announcement && kind !== 'occurrence') {
      announcements.set(key, notice);
      continue;
    }
    announcement?.followingCalls.push(call);
    if (call.invitationSent) attachmentNotices.push({ ...notice, isAttachmentOnly: true });
  }
  return [...announcements.values(), ...attachmentNotices];
}
