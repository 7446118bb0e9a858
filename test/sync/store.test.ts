import './file-cache.suite';
import './messages.suite';
import './network.suite';
import './outbox.suite';
import './rejected-edits.suite';
import './replica-and-uploads.suite';
import './server-clock.suite';
import './session.suite';
