/** Records what happened to each write, independently of both the outbox and the server's log. */
export function createLedger(eventCounts) {
  let applicationCounts = new Map();
  let backedUpCounts = new Map();
  let acknowledgedSinceBackup = new Set();
  const rolledBackKeys = new Set();
  const queuedWrites = new Map();
  const savedKinds = new Set();
  const countedWrites = new WeakSet();
  const countApplications = (writeKey) => applicationCounts.get(writeKey) ?? 0;

  return {
    /** By idempotency key: the writes that a phone accepted and that its user has not withdrawn. */
    queuedWrites,
    savedKinds,
    countApplications,
    listRepeatedKeys: () =>
      [...applicationCounts.keys()].filter((key) => countApplications(key) > 1),
    isRolledBack: (writeKey) => rolledBackKeys.has(writeKey),
    recordAcknowledgement: (writeKey) => acknowledgedSinceBackup.add(writeKey),

    countEvent(name) {
      eventCounts[name] = (eventCounts[name] ?? 0) + 1;
    },

    recordBackup() {
      backedUpCounts = new Map(applicationCounts);
      acknowledgedSinceBackup = new Set();
    },

    recordRestore() {
      applicationCounts = new Map(backedUpCounts);
      for (const writeKey of acknowledgedSinceBackup) rolledBackKeys.add(writeKey);
    },

    /** A server feature that counts the commits of each write key. */
    serverFeature: {
      async onSave(write, { created, updated }) {
        for (const [kind, records] of Object.entries({ ...updated, ...created })) {
          if (records.length > 0) savedKinds.add(kind);
        }
        if (countedWrites.has(write)) return;
        countedWrites.add(write);
        const { writeKey } = write;
        write.afterCommit(() => applicationCounts.set(writeKey, countApplications(writeKey) + 1));
      },
    },
  };
}
