export const notificationsTexts = {
  title: 'Notifications',
  explanation: 'Traklin tells you by email, and with a banner while the app is open.',
  kinds: {
    messages: {
      label: 'Messages',
      hint: 'Emailed when still unread after ten minutes',
    },
    approvals: {
      label: 'Approvals',
      hint: 'Items to approve, and decisions on them',
    },
    invoices: {
      label: 'Invoices',
      hint: 'New invoices and payments',
    },
    timeOff: {
      label: 'Time off',
      hint: 'Requests and answers',
    },
    calls: {
      label: 'Calls',
      hint: 'Invitations, changes and reminders',
    },
  },
};
