import type { FastifyReply } from 'fastify';

import type { MediaStore } from '../../infra/media/store';
import { mediaKey, type ImageSize } from './files';
import { noSuchPhoto } from './records';

export async function sendImage(
  reply: FastifyReply,
  media: MediaStore,
  storageFileId: string,
  size: ImageSize,
): Promise<FastifyReply> {
  const bytes = await media.read(mediaKey(storageFileId, size));
  if (!bytes) throw noSuchPhoto();
  return reply.type('image/jpeg').send(bytes);
}
