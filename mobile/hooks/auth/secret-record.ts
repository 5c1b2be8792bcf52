import type { z } from 'zod';

import { secretStore } from '@/utils/secret-store';

/** Null when the record is missing or damaged. Fails when the store itself does. */
export async function readRecord<Shape>(key: string, schema: z.ZodType<Shape>) {
  const stored = await secretStore.read(key);
  try {
    return schema.parse(JSON.parse(stored ?? ''));
  } catch {
    return null;
  }
}

export function writeRecord(key: string, record: object): Promise<void> {
  return secretStore.write(key, JSON.stringify(record));
}
