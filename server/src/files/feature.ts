import type { Feature } from '../feature';
import { handleDownload } from './download';
import { removeUnreferencedFileJob } from './storage';
import { handleUpload } from './upload';

export const filesFeature: Feature = {
  rawHandlers: { uploadFile: handleUpload, downloadFile: handleDownload },
  jobs: [removeUnreferencedFileJob],
};
