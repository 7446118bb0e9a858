import { defineEndpoint } from '../core/endpoint';
import { idInputSchema } from '../core/fields';
import { ALL_ROLES, STAFF_ROLES } from '../core/roles';
import { downloadFileSchema, uploadFileSchema } from './inputs';
import { deleteFile, uploadFile } from './rules';

export const fileEndpoints = {
  uploadFile: defineEndpoint({
    method: 'POST',
    path: '/files',
    summary:
      'Upload a file to a project, an item, a message or as the logo; the reply also has id and url',
    roles: ALL_ROLES,
    input: uploadFileSchema,
    transfer: 'upload',
    rule: uploadFile,
  }),
  downloadFile: defineEndpoint({
    method: 'GET',
    path: '/files/:id',
    summary: 'Download a file, or a reduced JPEG copy of an image',
    roles: ALL_ROLES,
    input: downloadFileSchema,
    transfer: 'download',
  }),
  deleteFile: defineEndpoint({
    method: 'DELETE',
    path: '/files/:id',
    summary: 'Delete a project file or the logo',
    roles: STAFF_ROLES,
    input: idInputSchema,
    rule: deleteFile,
    worksOffline: true,
  }),
};
