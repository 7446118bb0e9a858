import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field } from '@/components/ui/field';
import { Row } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { RADIUS } from '@/constants/layout';
import { useAction } from '@/hooks/use-action';
import type { PictureValue } from '@/lib/files/local-file';
import { pickPhotos } from '@/lib/files/pickers';

import { CameraSheet } from './camera-sheet';
import { FileImage } from './file-image';

interface PictureFieldProps {
  label: string;
  value: PictureValue;
  onChange: (value: PictureValue) => void;
}

export function PictureField({ label, value, onChange }: PictureFieldProps) {
  const { t } = useTranslation();
  const { runAction } = useAction();
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  async function choosePhoto() {
    const [photo] = await pickPhotos(1);
    if (photo) onChange({ local: photo });
  }

  return (
    <Field label={label}>
      <Row gap="md" wrap>
        {value && 'local' in value ? (
          <Image
            source={{ uri: value.local.uri }}
            cachePolicy="none"
            accessibilityLabel={label}
            style={styles.picture}
          />
        ) : (
          <FileImage
            fileId={value?.fileId ?? null}
            variant="thumbnail"
            label={label}
            style={styles.picture}
          />
        )}
        <IconButton
          icon="camera-outline"
          label={t('files.takePhoto')}
          onPress={() => setIsCameraOpen(true)}
        />
        <IconButton
          icon="images-outline"
          label={t('files.choosePhoto')}
          onPress={() => void runAction(choosePhoto)}
        />
        {value && (
          <IconButton
            icon="trash-outline"
            tone="danger"
            label={t('files.removePhoto')}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {isCameraOpen && (
        <CameraSheet
          onPhoto={(photo) => onChange({ local: photo })}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  picture: { width: 104, height: 104, borderRadius: RADIUS.control },
});
