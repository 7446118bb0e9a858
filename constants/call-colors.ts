/** The call screen is dark in both colour schemes. These add to the dark theme. */
export const CALL_COLORS = {
  leave: '#C93A2C',
  /** Keeps a name readable above white video. */
  scrim: 'rgba(19, 23, 24, 0.78)',
} as const;
