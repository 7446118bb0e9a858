export const SCREEN_PATHS = {
  projects: '/',
  home: '/',
  tracker: '/tracker',
  calls: '/calls',
  messages: '/messages',
  clientItems: '/my-items',
  clientInvoices: '/my-invoices',
  invoices: '/invoices',
  time: '/time',
  timeOff: '/time-off',
  availability: '/availability',
  people: '/people',
  settings: '/settings',
  notifications: '/settings/notifications',
  studio: '/settings/studio',
  sync: '/sync',
};
type ScreenName = keyof typeof SCREEN_PATHS;

interface TopicAccess {
  /** The screen that the article links to for staff. */
  staff?: ScreenName;
  /** The same for a client. Without it the topic is for staff only, unless `isPublic`. */
  client?: ScreenName;
  isPublic?: boolean;
  isAdminOnly?: boolean;
}

const SETTINGS: TopicAccess = { staff: 'settings', client: 'settings' };
const CALLS: TopicAccess = { staff: 'calls', client: 'calls' };

const TOPICS = {
  assistant: { isPublic: true },
  createProject: { staff: 'projects' },
  editProject: { staff: 'projects' },
  progress: { staff: 'projects', client: 'home' },
  projectTeam: { staff: 'projects' },
  clientPortal: { staff: 'projects', client: 'home' },
  tasks: { staff: 'projects' },
  milestones: { staff: 'projects' },
  rooms: { staff: 'projects' },
  items: { staff: 'projects', client: 'clientItems' },
  hidePrice: { staff: 'projects' },
  requestApproval: { staff: 'projects', client: 'home' },
  decideItem: { staff: 'projects', client: 'home' },
  tracker: { staff: 'tracker', client: 'clientItems' },
  shareImport: { staff: 'projects' },
  photos: { staff: 'projects', client: 'messages' },
  files: { staff: 'projects', client: 'messages' },
  exports: { staff: 'projects', client: 'clientInvoices' },
  timer: { staff: 'time' },
  timeEntries: { staff: 'time' },
  timeOff: { staff: 'timeOff' },
  createInvoice: { staff: 'invoices' },
  voidInvoice: { staff: 'invoices' },
  invoiceStatus: { staff: 'invoices', client: 'clientInvoices' },
  payInvoice: { staff: 'invoices', client: 'clientInvoices' },
  recordPayment: { staff: 'invoices', client: 'clientInvoices' },
  messages: { staff: 'messages', client: 'messages' },
  bookCall: CALLS,
  changeCall: CALLS,
  replyToCall: CALLS,
  callRoom: CALLS,
  callCalendar: CALLS,
  callNotes: { staff: 'calls' },
  availability: { staff: 'availability' },
  invitePeople: { staff: 'people' },
  manageRoles: { staff: 'people', isAdminOnly: true },
  studioDetails: { staff: 'studio', isAdminOnly: true },
  notifications: { staff: 'notifications', client: 'notifications' },
  offline: { staff: 'sync', client: 'sync' },
  language: SETTINGS,
  appearance: SETTINGS,
  appLock: SETTINGS,
  password: SETTINGS,
  profile: SETTINGS,
  signOut: SETTINGS,
  deleteAccount: SETTINGS,
} satisfies Record<string, TopicAccess>;

export type HelpTopic = keyof typeof TOPICS;
export const HELP_TOPICS: Record<HelpTopic, TopicAccess> = TOPICS;

/** Quoted text is a label of the app. A test checks each against the app's texts. */
export interface HelpTexts {
  screenNames: Record<ScreenName, string>;
  staffOnly: string;
  adminOnly: string;
  articles: Record<HelpTopic, string>;
  /** Replace `articles` for a client, whose screens differ. */
  clientArticles: Partial<Record<HelpTopic, string>>;
}
