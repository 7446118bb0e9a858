import { StyleSheet } from 'react-native';

import { RADIUS } from '@/constants/layout';

/** The viewfinder and the preview share one frame, so the picture does not jump between them. */
export const captureStyles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 340,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: 'black',
  },
});
