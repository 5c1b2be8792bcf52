import { MAX_PHOTO_BYTES } from '@employee-leave/core/schemas/people';
import type { FastifyRequest } from 'fastify';

import { Refusal, refuse } from '../refusal';

// Room for the form's boundaries and headers around the file.
const MAX_FORM_BYTES = MAX_PHOTO_BYTES + 16_384;

export const uploadLimits = { fileSize: MAX_PHOTO_BYTES, fieldSize: 1024, parts: 10 };

function refuseSize(): never {
  refuse('too_large', 'A photo can be 2 MB at most', 'photo');
}

function refuseForm(): never {
  refuse('invalid', 'Send one file in a multipart form, in the field "photo"', 'photo');
}

/** Refuses what the headers already give away, before any of the body is read. */
export async function checkUploadHeaders({ headers }: FastifyRequest): Promise<void> {
  if (!/^multipart\/form-data\b/i.test(headers['content-type'] ?? '')) refuseForm();
  if (Number(headers['content-length']) > MAX_FORM_BYTES) refuseSize();
}

export async function readUploadedPhoto(request: FastifyRequest): Promise<Buffer> {
  let photo: Buffer | undefined;
  try {
    for await (const part of request.parts()) {
      if (part.type !== 'file' || part.fieldname !== 'photo' || photo) refuseForm();
      const chunks: Buffer[] = [];
      part.file.once('limit', () => part.file.destroy());
      try {
        for await (const chunk of part.file) chunks.push(chunk);
      } finally {
        if (part.file.truncated) refuseSize();
      }
      photo = Buffer.concat(chunks);
    }
  } catch (error) {
    // The rest is discarded, or a client that is still sending would never read the answer.
    request.raw.unpipe().resume();
    if (error instanceof Refusal) throw error;
    refuse('invalid', 'The upload was incomplete. Try again', 'photo');
  }
  return photo ?? refuseForm();
}
