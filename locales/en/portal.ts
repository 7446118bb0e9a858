export const portalTexts = {
  itemsTitle: 'Items',
  noProject: 'Your project isn’t here yet',
  noProjectHint: 'It will appear as soon as {{studio}} adds you to it.',
  noProgress: 'Progress will appear here',
  greeting: 'Hello, {{name}}',
  assistant: 'Assistant',
  awaiting: 'Awaiting your approval',
  allDecided: 'All done',
  nothingAwaiting: 'Nothing is waiting for your approval.',
  noItemsHint: 'Items appear here when the studio shares them with you.',
};
