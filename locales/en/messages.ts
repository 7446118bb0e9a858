export const messagesTexts = {
  title: 'Messages',
  missing: 'This conversation isn’t available',
  search: 'Search projects',
  threadKinds: {
    team: 'Team thread',
    client: 'Client thread',
  },
  audiences: {
    team: 'Only the studio sees this',
    client: 'The client sees this',
  },
  composer: {
    team: 'Message the team',
    client: 'Message the client',
    studio: 'Message the studio',
  },
  you: 'You',
  photo: 'Photo',
  photoPending: 'A photo is on its way',
  photosNotSent:
    'The message was sent without the photos that are still here. Check the phone’s free space and send them again.',
  addPhoto: 'Add a photo',
  openPhoto: 'Open photo',
  sent: 'Sent',
  read: 'Read',
  readBy: 'Read by {{names}}',
  notRead: 'Not read yet',
  deleteHint: 'Possible for ten minutes after sending',
  deleteQuestion: 'Delete this message?',
  deleteExplanation: 'It will be deleted for everyone, with its photos.',
  emptyListTitle: 'No conversations yet',
  emptyListMessage: 'A project’s conversations appear here once you’re added to it.',
  emptyThreadTitle: 'No messages yet',
  emptyThreadMessage: 'Write the first one below.',
  errors: {
    message_too_old: 'A message can be deleted only within ten minutes of sending.',
  },
};
