import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Row } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { RADIUS } from '@/constants/layout';
import { useUploadFile } from '@/hooks/files/use-upload-file';
import { useStudio } from '@/hooks/use-account';
import { useConfirmedAction } from '@/hooks/use-confirmed-action';
import { useWrite } from '@/hooks/use-write';
import { pickPhotos } from '@/lib/files/pickers';

import { FileImage } from './file-image';

/** Saves at once, apart from the form around it. */
export function LogoField() {
  const { t } = useTranslation();
  const { logoFileId } = useStudio();
  const uploadFile = useUploadFile();
  const submitWrite = useWrite();
  const { runAction, runConfirmedAction } = useConfirmedAction();

  async function chooseLogo() {
    const [photo] = await pickPhotos(1);
    if (photo) await uploadFile(photo, { purpose: 'logo' });
  }

  function removeLogo(id: string) {
    const question = {
      title: t('files.logo.removeQuestion'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    };
    void runConfirmedAction(question, () => submitWrite('deleteFile', { id }));
  }

  return (
    <Field label={t('files.logo.label')} hint={t('files.logo.hint')}>
      <Row gap="md" wrap>
        <FileImage
          fileId={logoFileId}
          variant="print"
          contentFit="contain"
          label={t('files.logo.label')}
          style={[styles.logo, logoFileId !== null && styles.printBackground]}
        />
        <Button
          isCompact
          variant="secondary"
          label={t(logoFileId ? 'files.logo.replace' : 'files.logo.choose')}
          onPress={() => void runAction(chooseLogo)}
        />
        {logoFileId && (
          <IconButton
            icon="trash-outline"
            tone="danger"
            label={t('files.logo.remove')}
            onPress={() => removeLogo(logoFileId)}
          />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  logo: { width: 104, height: 72, borderRadius: RADIUS.control },
  printBackground: { backgroundColor: 'white' },
});
