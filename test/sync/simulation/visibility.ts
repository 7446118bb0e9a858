/**
 * The visibility table, restated without the server's queries. `getRecord` reads the whole studio.
 * Each predicate takes a record as the phone holds it, so it also checks the redacted fields.
 */
function createStaffPredicates(user, getRecord) {
  const isAdmin = user.role === 'admin';
  const isOwn = ({ userId }) => userId === user.id;
  const isOnTeam = ({ projectId }) =>
    isAdmin || getRecord('projects', projectId).memberIds.includes(user.id);
  const isInThread = ({ threadId }) => isOnTeam(getRecord('threads', threadId));
  const isAlwaysVisible = () => true;

  return {
    studios: ({ id }) => id === user.studioId,
    users: isAlwaysVisible,
    projects: isAlwaysVisible,
    tasks: isAlwaysVisible,
    milestones: isAlwaysVisible,
    rooms: isAlwaysVisible,
    items: isAlwaysVisible,
    stageEvents: isAlwaysVisible,
    decisions: isAlwaysVisible,
    closures: isAlwaysVisible,
    timeEntries: (entry) => isAdmin || isOwn(entry),
    timeOffRequests: (request) => isAdmin || isOwn(request),
    invoices: isOnTeam,
    payments: ({ invoiceId }) => isOnTeam(getRecord('invoices', invoiceId)),
    threads: isOnTeam,
    messages: isInThread,
    readMarkers: isInThread,
    files: ({ messageId }) => !messageId || isInThread(getRecord('messages', messageId)),
    calls: ({ participantIds }) => participantIds.includes(user.id),
    timeBlocks: isOwn,
    assistantTurns: isOwn,
  };
}

function createClientPredicates(user, getRecord, heldRecords) {
  const isOwnProject = (projectId) =>
    getRecord('projects', projectId).clientUserIds.includes(user.id);
  const isShared = ({ projectId, status }) => isOwnProject(projectId) && status !== 'draft';
  const isClientThread = ({ projectId, kind }) => isOwnProject(projectId) && kind === 'client';
  const isInThread = ({ threadId }) => isClientThread(getRecord('threads', threadId));
  const isRedacted = (record, item) =>
    item.priceVisible || (record.unitPriceMinor === null && !record.productUrl);
  const contactIds = [
    ...heldRecords.threads.flatMap(({ memberIds }) => memberIds),
    ...heldRecords.messages.map(({ senderId }) => senderId),
    ...heldRecords.calls.flatMap(({ participantIds }) => participantIds),
  ];

  return {
    studios: ({ id }) => id === user.studioId,
    users: ({ id, email }) => id === user.id || (contactIds.includes(id) && email === null),
    projects: ({ id }) => isOwnProject(id),
    rooms: ({ projectId }) => isOwnProject(projectId),
    items: (item) => isShared(item) && isRedacted(item, item),
    stageEvents: ({ itemId }) => isShared(getRecord('items', itemId)),
    decisions(decision) {
      const item = getRecord('items', decision.itemId);
      return isShared(item) && isRedacted(decision, item);
    },
    invoices: isShared,
    payments: ({ invoiceId }) => isShared(getRecord('invoices', invoiceId)),
    threads: isClientThread,
    messages: isInThread,
    readMarkers: isInThread,
    files: ({ id, messageId }) =>
      id === getRecord('studios', user.studioId).logoFileId ||
      heldRecords.items.some(({ imageFileId }) => imageFileId === id) ||
      (messageId !== null && isInThread(getRecord('messages', messageId))),
    calls: ({ participantIds, notes }) => participantIds.includes(user.id) && notes === '',
    assistantTurns: ({ userId }) => userId === user.id,
  };
}

/** Lists the records in `heldRecords` that the user may not see. A kind with no predicate is hidden. */
export function listForbiddenRecords(userId, heldRecords, studioRecords) {
  const getRecord = (kind, id) => studioRecords[kind].find((record) => record.id === id);
  const user = getRecord('users', userId);
  const createPredicates = user.role === 'client' ? createClientPredicates : createStaffPredicates;
  const predicates = createPredicates(user, getRecord, heldRecords);
  return Object.entries(heldRecords).flatMap(([kind, records]) =>
    records.filter((record) => !predicates[kind]?.(record)).map((record) => ({ kind, record })),
  );
}
