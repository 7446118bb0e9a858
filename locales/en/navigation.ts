export const navigationTexts = {
  tabs: {
    projects: 'Projects',
    tracker: 'Tracker',
    calls: 'Calls',
    messages: 'Messages',
    more: 'More',
    home: 'Home',
    items: 'Items',
    invoices: 'Invoices',
  },
  more: {
    time: { title: 'Time', description: 'Timer and weekly timesheet' },
    timeOff: { title: 'Time off', description: 'Requests and approvals' },
    invoices: { title: 'Invoices', description: 'Sent, paid and still owed' },
    assistant: { title: 'Assistant', description: 'Ask about projects or the app' },
    people: { title: 'People', description: 'Your team and your clients' },
    settings: { title: 'Settings', description: 'Profile, language and security' },
  },
  quickAdd: {
    title: 'Quick add',
    photo: 'Photo',
    item: 'Item',
    task: 'Task',
    timer: 'Timer',
    call: 'Call',
  },
  goHome: 'Go to the home screen',
  notFound: {
    title: 'This page doesn’t exist',
    message: 'The link may be incomplete or out of date.',
  },
  crash: { title: 'This screen stopped working', message: 'Everything you saved is safe.' },
};
