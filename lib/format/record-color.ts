import { RECORD_COLORS } from '@/constants/colors';

/** Returns the same colour for the same project or person `id` on every device. */
export function getRecordColor(id: string): string {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return RECORD_COLORS[checksum % RECORD_COLORS.length] ?? RECORD_COLORS[0];
}
