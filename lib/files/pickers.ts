import { UNKNOWN_MIME_TYPE } from '@traklin/domain/files/inputs';
import dayjs from 'dayjs';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { compressPhoto, type PhotoFormat } from './compress-photo';
import type { LocalFile } from './local-file';

const CAMERA_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

export function buildPhotoName(): string {
  return dayjs().format('YYYY-MM-DD_HH-mm-ss');
}

/** A PNG stays one, since JPEG would turn the transparent background of a logo or cut-out black. */
function getPhotoFormat(mime: string | undefined): PhotoFormat {
  return mime === 'image/png' ? 'png' : 'jpeg';
}

/** Opens the photo library. Resolves with compressed copies, or with none when cancelled. */
export async function pickPhotos(maxCount: number): Promise<LocalFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  const photos: LocalFile[] = [];
  // One at a time, to bound the memory that decoded bitmaps take.
  for (const { uri, fileName, mimeType } of assets?.slice(0, maxCount) ?? []) {
    photos.push(
      await compressPhoto({ uri, name: fileName ?? buildPhotoName() }, getPhotoFormat(mimeType)),
    );
  }
  return photos;
}

/** Opens the file browser. Camera formats are compressed; other files stay as they are. */
export async function pickDocuments(): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  const documents: LocalFile[] = [];
  for (const { uri, name, mimeType } of assets ?? []) {
    const file = { uri, name, mime: mimeType || UNKNOWN_MIME_TYPE };
    documents.push(CAMERA_MIME_TYPES.includes(file.mime) ? await compressPhoto(file) : file);
  }
  return documents;
}
