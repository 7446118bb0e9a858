import './audience.suite';
import './document-content.suite';
import './printed-pages.suite';
import './spreadsheets.suite';
import './studio-data.suite';
import './synced-data.suite';
import './write-export.suite';
