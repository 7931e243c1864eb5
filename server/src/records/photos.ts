import { MAX_PHOTO_BYTES } from '@trivet/domain';
import type { UserContext } from '../context';
import { selectInScope } from '../database/scope';
import type { Tables } from '../database/tables';
import { createNotFoundError, createValidationError } from '../http/errors';

export type Photo = Tables['photos'];

const PHOTO_FORMATS = [
  { contentType: 'image/jpeg', signature: Buffer.from('ffd8ff', 'hex') },
  {
    contentType: 'image/png',
    signature: Buffer.from('89504e470d0a1a0a', 'hex'),
  },
];

export function getPhotoUri(recordId: string): string {
  return `/records/${recordId}/photo`;
}

export function decodePhoto(recordId: string, photoBase64: string): Photo {
  const content = Buffer.from(photoBase64, 'base64');
  if (content.length > MAX_PHOTO_BYTES) {
    throw createValidationError(
      { photoBase64: 'photo_too_large' },
      `photoBase64 must decode to at most ${MAX_PHOTO_BYTES} bytes, received ${content.length}`,
    );
  }
  const format = PHOTO_FORMATS.find(({ signature }) =>
    signature.equals(content.subarray(0, signature.length)),
  );
  if (!format) {
    throw createValidationError(
      { photoBase64: 'invalid_photo' },
      'photoBase64 must decode to a JPEG or PNG image',
    );
  }
  return { recordId, contentType: format.contentType, content };
}

export function getPhoto(
  { database, user }: UserContext,
  recordId: string,
): Promise<Photo> {
  return selectInScope(database, user, 'records')
    .innerJoin('photos', 'photos.recordId', 'records.id')
    .selectAll('photos')
    .where('records.id', '=', recordId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Photo', recordId));
}
