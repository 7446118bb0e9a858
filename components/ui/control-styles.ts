import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';

/** The frame shared by text inputs and picker buttons. */
export const useControlStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  readOnly: { backgroundColor: colors.neutralTint },
  /** Aligns the glyph of a trailing IconButton with the frame's padding. */
  trailingButton: { marginEnd: -SPACING.md },
}));
