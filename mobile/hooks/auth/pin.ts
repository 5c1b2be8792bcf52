import type { User } from '@employee-leave/core/schemas/people';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { secretStore } from '@/utils/secret-store';

import { readRecord, writeRecord } from './secret-record';

export const PIN_LENGTH = 6;
export const MAX_PIN_ATTEMPTS = 5;

// Only a sign-in writes a record without a hash, and only such a record opens PIN set-up. So a
// session whose PIN was erased or damaged can do nothing but end.
const localPin = z.object({
  userId: z.string(),
  salt: z.string(),
  hash: z.string().nullable(),
  failedAttempts: z.number().min(0),
});
type LocalPin = z.infer<typeof localPin>;

const keyOf = (userId: string) => `pin.${userId}`;
const load = (userId: string) => readRecord(keyOf(userId), localPin);
const store = (record: LocalPin) => writeRecord(keyOf(record.userId), record);

const triesLeftOf = (record: LocalPin | null) =>
  record ? Math.max(0, MAX_PIN_ATTEMPTS - record.failedAttempts) : 0;

function hashPin(pin: string, salt: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${pin}`);
}

/**
 * After a full sign-in: keeps a PIN that still works, and otherwise lets the user choose one.
 * Someone without a password came in by a one-time code, and may have forgotten the PIN too.
 */
export async function preparePin({ id: userId, needsPassword }: User) {
  if (!needsPassword && triesLeftOf(await load(userId).catch(() => null)) > 0) return;
  await store({ userId, salt: '', hash: null, failedAttempts: 0 });
}

export async function savePin(userId: string, pin: string) {
  const salt = randomUUID();
  await store({ userId, salt, hash: await hashPin(pin, salt), failedAttempts: 0 });
}

export function erasePin(userId: string): Promise<void> {
  return secretStore.erase(keyOf(userId));
}

export interface PinStatus {
  awaitsChoice: boolean;
  /** None when the PIN is used up, erased or damaged. */
  triesLeft: number;
}

export async function pinStatus(userId: string): Promise<PinStatus> {
  const record = await secretStore.exclusively(keyOf(userId), () => load(userId));
  return { awaitsChoice: record?.hash === null, triesLeft: triesLeftOf(record) };
}

/** Tells of a try or a new PIN in another browser tab. */
export function onPinChangeElsewhere(userId: string, listener: () => void) {
  return secretStore.onChangeElsewhere(keyOf(userId), listener);
}

export function checkPin(userId: string, pin: string) {
  return secretStore.exclusively(keyOf(userId), async () => {
    const record = await load(userId);
    if (!record || triesLeftOf(record) === 0) return { right: false, triesLeft: 0 };
    // Counted before the check, so that killing the app wins no try back.
    const counted = { ...record, failedAttempts: record.failedAttempts + 1 };
    await store(counted);
    if ((await hashPin(pin, record.salt)) !== record.hash) {
      return { right: false, triesLeft: triesLeftOf(counted) };
    }
    await store({ ...record, failedAttempts: 0 });
    return { right: true, triesLeft: MAX_PIN_ATTEMPTS };
  });
}
