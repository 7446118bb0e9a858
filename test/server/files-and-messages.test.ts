import './files.suite';
import './messages.suite';
