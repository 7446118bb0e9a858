import './sync/pages.suite';
import './sync/sockets.suite';
import './sync/visibility.suite';
import './sync/writes.suite';
