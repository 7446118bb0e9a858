import { THEMES } from '@/constants/colors';

/** Documents are printed on white, whatever the app's appearance. */
export const DOCUMENT_COLORS = { ...THEMES.light.colors, page: '#FFFFFF' };
