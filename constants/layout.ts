export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
export type Spacing = keyof typeof SPACING;

export const RADIUS = { small: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const SCREEN_PADDING = 20;
export const CONTROL_HEIGHT = 50;
export const MIN_TOUCH_SIZE = 44;
const MAX_CONTENT_WIDTH = 680;
export const QUICK_ADD_SIZE = 56;
/** The room above the keyboard for the focused field's hint or error. */
export const FOCUSED_FIELD_MARGIN = 48;

export const READABLE_WIDTH = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;
