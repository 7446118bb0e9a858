import { UNKNOWN_MIME_TYPE } from '@traklin/domain/files/inputs';
import dayjs from 'dayjs';
import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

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

/** Reports a photo that cannot be decoded. Without it, such a photo fails the whole selection. */
export type DecodeFailureHandler = (name: string) => void;

async function compressPickedPhoto(
  source: Pick<LocalFile, 'uri' | 'name'>,
  mime: string | undefined,
  onFailure?: DecodeFailureHandler,
): Promise<LocalFile[]> {
  try {
    return [await compressPhoto(source, getPhotoFormat(mime))];
  } catch (error) {
    if (!onFailure) throw error;
    onFailure(source.name);
    return [];
  }
}

/** Opens the photo library. Resolves with compressed copies, or with none when cancelled. */
export async function pickPhotos(
  maxCount: number,
  onFailure?: DecodeFailureHandler,
): Promise<LocalFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    // iOS would otherwise return an HDR screenshot as 10-bit HEIC, which the manipulator rejects.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const photos: LocalFile[] = [];
  // One at a time, to bound the memory that decoded bitmaps take.
  for (const { uri, fileName, mimeType } of assets?.slice(0, maxCount) ?? []) {
    const source = { uri, name: fileName ?? buildPhotoName() };
    photos.push(...(await compressPickedPhoto(source, mimeType, onFailure)));
  }
  return photos;
}

/** Opens the file browser. Camera formats are compressed; other files stay as they are. */
export async function pickDocuments(onFailure: DecodeFailureHandler): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  const documents: LocalFile[] = [];
  for (const { uri, name, mimeType } of assets ?? []) {
    const file = { uri, name, mime: mimeType || UNKNOWN_MIME_TYPE };
    const isPhoto = CAMERA_MIME_TYPES.includes(file.mime);
    documents.push(...(isPhoto ? await compressPickedPhoto(file, file.mime, onFailure) : [file]));
  }
  return documents;
}
