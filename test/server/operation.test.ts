import './operation/backup.suite';
import './operation/file-storage.suite';
import './operation/kill.suite';
import './operation/outages.suite';
import './operation/process.suite';
import './operation/releases.suite';
import './operation/second-process.suite';
