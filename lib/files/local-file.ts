/** A file from the camera or a picker that has not been queued for upload yet. */
export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
}

/** An image in a form: one that is already stored, or one to upload on save. */
export type PictureValue = { fileId: string } | { local: LocalFile } | null;
