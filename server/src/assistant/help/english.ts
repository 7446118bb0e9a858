import type { HelpTexts } from './topics';

export const englishHelpTexts: HelpTexts = {
  screenNames: {
    projects: 'Projects',
    home: 'Home',
    tracker: 'Tracker',
    calls: 'Calls',
    messages: 'Messages',
    clientItems: 'Items',
    clientInvoices: 'Invoices',
    invoices: 'Invoices',
    time: 'Time',
    timeOff: 'Time off',
    availability: 'Call availability',
    people: 'People',
    settings: 'Settings',
    notifications: 'Notifications',
    studio: 'Studio details',
    sync: 'Sync',
  },
  staffOnly: 'That part of Traklin is for the studio’s team. You can ask them in “Messages”.',
  adminOnly: 'Only an admin can change that. “People”, under “More”, shows who your admins are.',
  articles: {
    assistant:
      'Ask me about progress, overdue or due tasks, late orders, pending decisions, what is owed, hours or calls. Add a project, client, room, vendor or period to narrow it down.\nI can also explain how to do things in Traklin. I read only what you can see, and I change nothing.',
    createProject:
      'To create a project, tap “New” in “Projects”, or “Create project” if it’s your first. Enter its name and the client’s name. You join its team automatically.',
    editProject:
      'Open the project, tap the three dots and choose “Edit project” to rename it or set its status to “On hold” or “Done”.\nOnly an admin can choose “Delete project”, and must type its name. A project that has received a payment can’t be deleted.',
    progress:
      'Progress is completed tasks out of all of a project’s tasks. A task is overdue from the day after its due date.\nA project’s “Overview” shows “Ordered”, “Due this week” and “Awaiting decision”. Tap a count to see its list. “Projects” has the studio’s totals, search and status filters.',
    projectTeam:
      'Open the project and tap “Team and clients”, then “Add a team member” or “Add a client”. You can remove people there too. Admins and the project’s team can do this, with a connection.',
    clientPortal:
      'A client sees only their own projects: progress, items that aren’t drafts, the client thread, sent invoices and their calls. They never see tasks, hours, call notes or the team thread. Give them access under “Team and clients” in the project.',
    tasks:
      'In a project’s “Tasks”, tap “Add task” and give it a title, with a “Due date” and “Assigned to” if you like. Tick its box to complete it. Tap a task to edit or delete it.',
    milestones:
      'In a project’s “Timeline”, tap “Add milestone” and give it a title and a date. Tap a milestone to edit or delete it.',
    rooms:
      'In a project’s “Items”, tap “Rooms” to add, rename, reorder or delete rooms. Deleting a room that holds items asks where to move them.',
    items:
      'In a project’s “Items”, tap “Add item” and fill in its room, name, vendor, quantity and unit price. “Save and add another” continues in the same room. To change or delete an item, open it and edit it.\nChanging the name, quantity, price or finish of an item that the client approved, before it’s ordered, sends it back for approval.',
    hidePrice:
      'Edit the item and turn off “Show price to client”. The client then sees neither its price nor its product link. Amounts on an invoice are always visible to the client.',
    requestApproval:
      'Open a draft item and tap “Send for approval”, or send all of a room’s drafts at once from the project’s “Items”. The client approves or rejects it in their own app.\nIf they answered by phone, use “Record decision”. After a rejection, use “Revise and resubmit”.',
    decideItem:
      'The client approves or rejects an item in their own app, after you tap “Send for approval”. If they answered by phone, open the item and tap “Record decision”.\nFor an item that needs no approval, turn off “Needs client approval” and tap “Mark approved”.',
    tracker:
      'In “Tracker”, “To order” lists approved items: tap “Mark ordered”. Tapping an order’s stage then moves it on to “Shipped”, “At warehouse” and “Delivered”. You can undo a move for ten minutes.\nEdit the item to set its “Lead time”, “Expected date” or “Tracking number”. An order is late from the day after its expected date.',
    shareImport:
      'On a product’s page in your browser or another app, tap Share and choose Traklin. You can also tap the link icon, “Paste a link”, in a project’s “Items”.\nPick the project and room, check the details filled in from the page, and tap “Save”. This requires a connection.',
    photos:
      'Tap the round + button and choose “Photo”. Pick where it goes: “Project files”, “An item” or a thread. Take the photo, check it and save it. Without signal it uploads later by itself.\nIf the camera doesn’t open, allow camera access in your phone’s settings.',
    files:
      'In a project’s “Files”, tap “Upload” or “Take photo”. A file can be up to 25 MB. Tap a file to view or delete it. Clients don’t see project files.',
    exports:
      'Tap the share icon at the top of a project, an item, “Tracker”, “Time” or “Invoices”. Choose the document and PDF, Excel or CSV, and it opens in the share sheet to send, save or print. On an invoice, tap “Export PDF”.\nAn admin can export everything with “Export studio data” in “Settings”.',
    timer:
      'Tap the round + button, choose “Timer”, pick a project and tap “Start timer”. Stop it from the bar above the tabs. It works offline, and starting a second timer stops the first.',
    timeEntries:
      'Your weekly timesheet is in “Time”, under “More”. Tap “Start timer” to log hours as you work, or “Add time” to type them in. Tap an entry to edit or delete it. Entries can’t overlap or exceed 16 hours.',
    timeOff:
      'In “Time off”, under “More”, tap “Request time off”, choose the dates and type, and tap “Send request”. You can withdraw a request while it’s pending. Admins approve or reject requests on the same screen.',
    createInvoice:
      'In “Invoices”, under “More”, start a “New invoice”. Choose the project, add lines or approved items, set the “Tax rate” and tap “Save draft”. A negative line is a discount.\n“Send invoice” numbers it and shows it to the client. Admins and the project’s team can do this.',
    voidInvoice:
      'Open a draft and choose “Edit draft” or “Delete draft”. A sent invoice can’t be changed: choose “Void invoice” and send a new one.',
    invoiceStatus:
      '“Invoices”, under “More”, shows what is owed and each invoice’s status. An unpaid invoice is “Overdue” from the day after its due date, and one with a balance left after a payment is “Partly paid”. Start a “New invoice” there too.',
    payInvoice:
      'The client opens the invoice in their app and taps “Pay” to get your bank details and a reference. Once they report the transfer, an admin opens the invoice and taps “Confirm”. Only then is it credited.',
    recordPayment:
      'Only an admin can credit a payment. They open the invoice and tap “Confirm” on a transfer that the client reported, or “Record payment” for money that arrived another way. The invoice’s status then updates by itself.',
    messages:
      'In “Messages”, each project has a “Team thread”, which only the studio sees, and a “Client thread”. Open one to send text or photos. Tap your own message to see who read it, or to delete it within ten minutes.',
    bookCall:
      'In “Calls”, tap “Book a call”. Add a title, participants and duration, choose one of the “Suggested times”, and tap “Book”. “Repeat” makes it weekly or every two weeks. Everyone gets an invitation by email.',
    changeCall:
      'Open the call in “Calls” and choose “Reschedule”, “Edit call” or “Cancel call”. Everyone in it is notified. For a repeating call, choose “This call” or “This and the following”.',
    replyToCall: 'Open the call in “Calls” and tap “Accept”, “Decline” or “Propose another time”.',
    callRoom:
      'Open the call in “Calls” and tap “Join call”, or “Join early”. Check your camera and microphone, then tap “Join now”.\nIn the call you have “Mute”, “Camera”, “Flip”, “Speaker” and “Leave”. A video call takes up to six people.',
    callCalendar:
      'Open the call in “Calls” and tap “Add to calendar”. The invitation email holds a calendar event too.',
    callNotes:
      'Open the call in “Calls” and tap “Add notes”. Each line can become a task. Clients never see the notes.',
    availability:
      'In “Call availability”, under “More”, set your “Working hours” and “Buffer between calls”, or tap “Block time” for a site visit. An admin can also add “Studio closed days”.',
    invitePeople:
      'In “People”, under “More”, invite someone by name and email and tap “Send invitation”. They get a link to choose a password. Admins can invite anyone, and members can invite clients.\nThen add them to a project under its “Team and clients”.',
    manageRoles:
      'In “People”, under “More”, tap a person and choose “Change role”, “Deactivate” or “Reactivate”. The last admin can’t be removed.',
    studioDetails:
      'In “Settings”, open “Studio details” to set the logo, address, tax number, default currency and tax rate, payment terms, next invoice number and bank details.',
    notifications:
      'In “Settings”, open “Notifications” to switch each kind of email and banner on or off. “Call reminders”, also in “Settings”, sets how long before a call you’re reminded.',
    offline:
      'Without signal you can read everything that was last synced, and most changes wait on the phone and go out by themselves. Payments, calls, importing a link and the assistant require a connection.\n“Sync”, in “Settings”, shows what is waiting and anything under “Needs attention”.',
    language:
      'In “Settings”, tap “Language” and choose English, Hebrew or “Follow device”. Hebrew switches the layout to right-to-left.',
    appearance: 'In “Settings”, tap “Appearance” and choose “Light”, “Dark” or “Follow device”.',
    appLock:
      'In “Settings”, switch “App lock” on or off. When it’s on, Traklin asks for your face, fingerprint or passcode at launch and after 30 seconds away. Your phone needs a screen lock first.',
    password:
      'To change your password, tap “Change password” in “Settings”. If you’ve forgotten it, tap “Forgot your password?” on the sign-in screen to get a link by email.',
    profile: 'Tap your name at the top of “Settings” to change your name, phone and time zone.',
    signOut:
      'Tap “Sign out” in “Settings”. To sign out another phone, such as a lost one, open “Signed-in devices”.',
    deleteAccount:
      'In “Settings”, tap “Delete my account” and confirm with your password. The studio’s records stay. The last admin can’t delete their account.',
  },
  clientArticles: {
    assistant:
      'Ask me about your project’s progress, items to approve, deliveries, what is left to pay or your calls.\nI can also explain how to do things in Traklin. I read only what you can see, and I change nothing.',
    progress:
      '“Home” shows your project’s progress: the tasks that the studio has completed, out of all its tasks for the project.',
    clientPortal:
      '“Home” shows your project’s progress, items to approve, messages, invoices and upcoming calls.',
    items:
      '“Items” lists everything the studio has proposed, by room. To add or change an item, ask the studio in “Messages”.',
    requestApproval:
      'Items that need your decision are on “Home”, under “Awaiting your approval”. Tap “Approve” or “Reject”. To change a decision, ask the studio in “Messages”.',
    decideItem:
      'On “Home”, under “Awaiting your approval”, tap “Approve” or “Reject”. A rejection needs a comment, so that the studio knows what to change.',
    tracker:
      'Open an item in “Items” to see its stage and expected date. The studio orders an item after you approve it.',
    photos:
      'Open the conversation in “Messages”, tap the picture button and choose “Take photo” or “Choose photos”.',
    files:
      'You can send the studio photos in “Messages”. The project’s other files are visible only to the studio.',
    exports:
      'Open an invoice and tap “Export PDF”. For the item schedule or the record of your approvals, tap the share icon at the top of “Items”.',
    invoiceStatus: '“Invoices” lists your invoices, each with its status and what is left to pay.',
    payInvoice:
      'Open the invoice and tap “Pay”, then choose “In full” or “In part”. Make a bank transfer with the details and reference shown, and tap “I’ve made the transfer”. The invoice is credited once the studio confirms it.',
    recordPayment:
      'Open the invoice, tap “Pay” and then “I’ve made the transfer”. The studio confirms it when the money arrives. Until then you can “Withdraw” it.',
    messages:
      'Open “Messages” to send the studio text or photos. Tap your own message to see who read it, or to delete it within ten minutes.',
    bookCall:
      'In “Calls”, tap “Book a call”. Choose who to talk to and one of the free times, and tap “Book”.',
    changeCall:
      'Open the call in “Calls”. If you booked it, choose “Reschedule” or “Cancel call”. Otherwise tap “Decline” or “Propose another time”.',
  },
};
