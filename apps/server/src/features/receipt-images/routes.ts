import { imageUploadFieldsSchema, receiptImageEndpoints } from '@invoicing/contract/receipt-images';
import type { Dependencies } from '../../dependencies.ts';
import { readUpload } from '../../http/read-upload.ts';
import { sendFile } from '../../http/send-file.ts';
import type { Server } from '../../http/server.ts';
import { parseInput } from '../../http/validation.ts';
import { attachImage } from './attach-image.ts';
import { deleteImage } from './delete-image.ts';
import { getImagePath } from './queries.ts';

const MAX_UPLOAD_SIZE_BYTES = 10 * 1024 * 1024;

export function registerReceiptImageRoutes(server: Server, dependencies: Dependencies): void {
  server.route({
    ...receiptImageEndpoints.uploadImage,
    handler: async (request) => {
      const { fields, content } = await readUpload(request, MAX_UPLOAD_SIZE_BYTES, 'image_too_large');
      return attachImage(dependencies, request.session.profileId, parseInput(imageUploadFieldsSchema, fields), content);
    },
  });

  server.route({
    ...receiptImageEndpoints.getImage,
    handler: async ({ session, params }, reply) => {
      const storagePath = await getImagePath(dependencies.database, session.profileId, params.id);
      return sendFile(reply, `${params.id}.jpg`, 'image/jpeg', await dependencies.fileStorage.readFile(storagePath));
    },
  });

  server.route({
    ...receiptImageEndpoints.deleteImage,
    handler: async ({ session, params }, reply) => {
      await deleteImage(dependencies, session.profileId, params.id);
      return reply.code(204).send();
    },
  });
}
