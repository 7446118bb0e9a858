import './answers.suite';
import './endpoint.suite';
import './help.suite';
import './interpret-question.suite';
