import './endpoints/access.suite';
import './endpoints/bad-input.suite';
import './endpoints/declarations.suite';
