import './call-room/access.suite';
import './call-room/presence.suite';
import './call-room/session.suite';
import './call-room/signals.suite';
