import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';

import { Text } from './text';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  /** Translated text. It replaces `hint`. */
  error?: string;
}

/** A label above a control, with its hint or error below. */
export function Field({ label, hint, error, children }: FieldFrameProps & { children: ReactNode }) {
  useAnnouncement(error && `${label}: ${error}`);

  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
