import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { CALL_COLORS } from '@/constants/call-colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useDevice } from '@/hooks/use-device';
import { useFormat } from '@/hooks/use-format';
import { createThemedStyles } from '@/hooks/use-theme';

interface VideoTileProps {
  name: string;
  stream: MediaStream | null;
  isMicrophoneOn: boolean;
  isCameraOn: boolean;
  /** Replaces the video while the connection is down. */
  statusText?: string;
  isLocal?: boolean;
  isMirrored?: boolean;
  isSpeaking?: boolean;
  isCompact?: boolean;
}

export function VideoTile({
  name,
  stream,
  isMicrophoneOn,
  isCameraOn,
  statusText,
  isLocal = false,
  isMirrored = false,
  isSpeaking,
  isCompact,
}: VideoTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { joinParts } = useFormat();
  const { VideoView } = useDevice().callMedia;
  const label = isLocal ? t('callRoom.you') : name;
  const description = joinParts(
    label,
    statusText,
    !isMicrophoneOn && t('callRoom.statuses.muted'),
    !isCameraOn && t('callRoom.statuses.cameraOff'),
  );

  return (
    <View accessible role="img" aria-label={description} style={styles.tile}>
      {stream && <VideoView stream={stream} isLocal={isLocal} isMirrored={isMirrored} />}
      {(!stream || !isCameraOn || statusText !== undefined) && (
        <View style={styles.placeholder}>
          <Avatar name={name} size={isCompact ? 48 : 76} />
          {statusText !== undefined && (
            <Text variant="caption" tone="muted" align="center">
              {statusText}
            </Text>
          )}
        </View>
      )}
      <View style={[styles.outline, isSpeaking && styles.speaking]} />
      <Row gap="xs" style={styles.nameTag}>
        {!isMicrophoneOn && <Icon name="mic-off" size={14} tone="danger" />}
        {!isCameraOn && !isCompact && <Icon name="videocam-off" size={14} tone="muted" />}
        <Text variant={isCompact ? 'small' : 'label'} numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    padding: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  placeholder: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingBottom: SPACING.xl,
    backgroundColor: colors.neutralTint,
  },
  outline: {
    ...StyleSheet.absoluteFillObject,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  speaking: { borderWidth: 3, borderColor: colors.accent },
  nameTag: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.small,
    backgroundColor: CALL_COLORS.scrim,
  },
}));
