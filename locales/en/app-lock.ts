export const appLockTexts = {
  title: 'App lock',
  hint: 'Ask for your face, fingerprint or screen lock after 30 seconds away',
  notSetUp: 'This phone has no screen lock. Set one in the phone’s settings to use app lock.',
  lockedTitle: 'Traklin is locked',
  lockedMessage: 'Use your face, fingerprint or screen lock.',
  unlock: 'Unlock',
  prompt: 'Unlock Traklin',
  turnOffPrompt: 'Turn off app lock',
};
