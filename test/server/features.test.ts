import './calls-booking.suite';
import './calls-editing.suite';
import './calls-notifications.suite';
import './calls-replies.suite';
import './files.suite';
import './messages.suite';
import './projects.suite';
import './time.suite';
