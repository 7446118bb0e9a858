import type { QuestionFeatures } from '../matching/select-reports';
import type { Concept } from '../vocabulary/lexicon';
import type { HelpTopic } from './topics';

/** A topic, then lists of concepts. The question must contain a concept of each list. */
type TopicRule = [HelpTopic, ...Concept[][]];

/** The first rule that matches applies, so specific rules precede general ones. */
const TOPIC_RULES: TopicRule[] = [
  ['appLock', ['appLock']],
  ['signOut', ['signOut']],
  ['invitePeople', ['password'], ['client']],
  ['password', ['password']],
  ['notifications', ['notification']],
  ['timeOff', ['timeOff']],
  ['studioDetails', ['studioDetails']],
  ['shareImport', ['link'], ['item', 'add', 'share', 'project']],
  ['offline', ['offline']],
  ['files', ['file'], ['add']],
  ['exports', ['export']],
  ['language', ['language']],
  ['appearance', ['appearance']],
  ['availability', ['availability']],
  ['callRoom', ['call'], ['join', 'photo']],
  ['callNotes', ['notes'], ['call']],
  ['callCalendar', ['calendar'], ['add', 'share']],
  ['changeCall', ['call'], ['reschedule', 'cancel', 'edit', 'remove']],
  ['replyToCall', ['call'], ['reply', 'decision', 'confirm']],
  ['bookCall', ['call']],
  ['messages', ['message']],
  ['photos', ['photo']],
  ['files', ['file']],
  ['hidePrice', ['cost'], ['hide', 'client']],
  ['timer', ['timer']],
  ['timer', ['hours', 'time'], ['toggle']],
  ['timeEntries', ['hours']],
  ['timeEntries', ['time'], ['log', 'add', 'edit', 'remove', 'share']],
  ['exports', ['share'], ['invoice', 'item', 'agenda', 'order', 'send', 'add']],
  ['recordPayment', ['payment', 'paid', 'money'], ['confirm', 'mark', 'log', 'decision', 'edit']],
  ['payInvoice', ['pay'], ['invoice', 'client', 'owe']],
  ['payInvoice', ['payment', 'paid']],
  ['voidInvoice', ['invoice'], ['cancel', 'remove', 'edit']],
  ['createInvoice', ['invoice'], ['add', 'send', 'tax', 'client', 'draft']],
  ['studioDetails', ['tax']],
  ['invoiceStatus', ['invoice', 'owe']],
  ['manageRoles', ['role']],
  ['projectTeam', ['team', 'client'], ['project'], ['add', 'remove', 'invite', 'share']],
  ['requestApproval', ['decision', 'approved', 'rejected'], ['send', 'client', 'confirm', 'edit']],
  ['requestApproval', ['item'], ['send']],
  ['decideItem', ['decision', 'approved', 'rejected']],
  ['decideItem', ['reject']],
  ['decideItem', ['reply'], ['item']],
  ['tracker', ['tracker', 'order', 'ordered', 'shipped', 'warehouse', 'delivered', 'arriving']],
  ['tracker', ['invite', 'unordered'], ['item']],
  ['tasks', ['task']],
  ['milestones', ['milestone']],
  ['items', ['item', 'cost', 'vendor']],
  ['rooms', ['room']],
  ['manageRoles', ['team', 'client'], ['remove']],
  ['invitePeople', ['team', 'client'], ['add', 'invite']],
  ['deleteAccount', ['account'], ['remove', 'cancel']],
  ['profile', ['account']],
  ['progress', ['progress', 'late', 'due']],
  ['editProject', ['project'], ['remove', 'edit', 'mark', 'onHold', 'done']],
  ['createProject', ['project'], ['add', 'open']],
];

/** These apply only when every word is known, so that "How do I book a flight?" matches none. */
const FALLBACK_RULES: TopicRule[] = [
  ['payInvoice', ['pay']],
  ['invitePeople', ['invite']],
  ['shareImport', ['link']],
  ['callRoom', ['join']],
  ['callNotes', ['notes']],
  ['bookCall', ['book']],
  ['changeCall', ['reschedule']],
  ['exports', ['share']],
  ['clientPortal', ['client']],
  ['projectTeam', ['team']],
  ['progress', ['project']],
  ['profile', ['settings']],
  ['assistant', ['help', 'app', 'greeting']],
];

/** Subjects for which there is no report. */
const HELP_SUBJECTS: Concept[] = [
  'timer',
  'timeOff',
  'photo',
  'file',
  'link',
  'export',
  'message',
  'notes',
  'availability',
  'notification',
  'password',
  'signOut',
  'role',
  'language',
  'appearance',
  'appLock',
  'offline',
  'studioDetails',
  'settings',
];

const ACTIONS: Concept[] = [
  'add',
  'edit',
  'remove',
  'mark',
  'send',
  'toggle',
  'book',
  'reschedule',
  'cancel',
  'join',
  'reject',
  'pay',
  'confirm',
  'log',
  'hide',
  'invite',
];

/** A request such as "Book a call" is answered with help, because the assistant changes nothing. */
export function isHelpQuestion({ has, hasEntity }: QuestionFeatures): boolean {
  if (has(...HELP_SUBJECTS)) return true;
  if (has(...ACTIONS)) return has('howTo') || !has('query', 'open', 'waiting', 'late', 'amount');
  // איך opens both "How do I…" and "How is the loft going?".
  const isAboutProgress = has('progressing') || hasEntity('project', 'client');
  return has('howTo') && !isAboutProgress;
}

export function findHelpTopic(
  { has, hasEntity }: QuestionFeatures,
  hasUnknownWords: boolean,
): HelpTopic | undefined {
  const rules = hasUnknownWords ? TOPIC_RULES : [...TOPIC_RULES, ...FALLBACK_RULES];
  const findRule = (impliedConcepts: Concept[]) =>
    rules.find(([, ...conceptLists]) =>
      conceptLists.every((concepts) =>
        concepts.some((concept) => has(concept) || impliedConcepts.includes(concept)),
      ),
    );
  // "How do I delete Loft?" is about a project, though it lacks the word.
  const namedKinds = (['project', 'room', 'client'] as const).filter((kind) => hasEntity(kind));
  return (findRule([]) ?? (has(...ACTIONS) ? findRule(namedKinds) : undefined))?.[0];
}
