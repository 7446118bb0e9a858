const lightColors = {
  background: '#F4F2ED',
  surface: '#FFFEFB',
  border: '#DFDBD1',
  controlBorder: '#8C918E',
  text: '#22272A',
  muted: '#5F6668',
  onAccent: '#FFFFFF',
  accent: '#2F5D62',
  accentTint: '#DFEAE8',
  neutral: '#50575A',
  neutralTint: '#EAE7DF',
  success: '#2C6642',
  successTint: '#E1EEDF',
  warning: '#80520A',
  warningTint: '#F7EACF',
  danger: '#A3372A',
  dangerTint: '#F8E4DE',
  info: '#39578A',
  infoTint: '#E3E9F3',
  backdrop: 'rgba(19, 23, 24, 0.45)',
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  background: '#131718',
  surface: '#1C2223',
  border: '#313A3B',
  controlBorder: '#6B7777',
  text: '#EEF0EC',
  muted: '#A5AFAE',
  onAccent: '#0E2022',
  accent: '#8CC0C0',
  accentTint: '#243637',
  neutral: '#BCC4C2',
  neutralTint: '#283031',
  success: '#96CDA4',
  successTint: '#213528',
  warning: '#E5BC72',
  warningTint: '#3A2F1A',
  danger: '#F0A194',
  dangerTint: '#402623',
  info: '#A6BEE8',
  infoTint: '#242F42',
  backdrop: 'rgba(0, 0, 0, 0.62)',
};

export const THEMES = {
  light: {
    scheme: 'light',
    colors: lightColors,
    shadows: {
      card: '0 2px 10px rgba(58, 50, 32, 0.05)',
      floating: '0 8px 24px rgba(34, 39, 42, 0.2)',
    },
  },
  dark: {
    scheme: 'dark',
    colors: darkColors,
    shadows: { card: '0 2px 10px rgba(0, 0, 0, 0.2)', floating: '0 8px 24px rgba(0, 0, 0, 0.5)' },
  },
} as const;

export type Theme = (typeof THEMES)[keyof typeof THEMES];

/** A semantic colour. `colors[tone]` is readable on `colors[`${tone}Tint`]`. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'info';
export type TextTone = Tone | 'text' | 'muted' | 'onAccent';

/** Mid-luminance hues for rails and dots, visible in both schemes. Not for text. */
export const RECORD_COLORS = [
  '#C0714F',
  '#BF9438',
  '#82914F',
  '#4B918C',
  '#6485B0',
  '#93719F',
  '#BD7385',
  '#94795F',
] as const;
