import type { ErrorEvent, Exception } from '@sentry/react-native';

/** Drops the message and local variables, which can quote a record, an address or a token. */
function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: {
      frames: stacktrace?.frames?.map((frame) => ({
        filename: frame.filename,
        function: frame.function,
        lineno: frame.lineno,
        colno: frame.colno,
        in_app: frame.in_app,
        platform: frame.platform,
      })),
    },
  };
}

/** Copies an allowlist of fields, so that a field which a later SDK adds is not sent. */
export function scrubCrashEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: {
      os: { name: event.contexts?.os?.name, version: event.contexts?.os?.version },
      device: { model: event.contexts?.device?.model },
    },
    user: event.user && { id: event.user.id, role: event.user.role },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}
