import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';

// A smaller answer saves too few bytes to be worth the time.
const MIN_COMPRESSED_BYTES = 1024;
// Up to this size, compressing at once costs less than handing the work to another thread.
const MAX_INLINE_BYTES = 65_536;

/** Compresses JSON and text, streams included. Must come before the routes. */
export async function compressAnswers(app: FastifyInstance): Promise<void> {
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: MIN_COMPRESSED_BYTES,
    syncThreshold: MAX_INLINE_BYTES,
    // No route takes a compressed body.
    globalDecompression: false,
  });
}
