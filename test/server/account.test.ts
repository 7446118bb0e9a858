import './account/login.suite';
import './account/password-links.suite';
import './account/password-pages.suite';
import './account/people.suite';
import './account/revocation.suite';
import './account/tokens.suite';
