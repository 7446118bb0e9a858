export const MEDIUM_ICONS = { video: 'videocam-outline', phone: 'call-outline' } as const;
