import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import { secretStore } from '@/utils/secret-store';

export const PIN_LENGTH = 6;
export const MAX_PIN_ATTEMPTS = 5;

interface LocalPin {
  userId: string;
  salt: string;
  hash: string;
  failedAttempts: number;
}

const keyOf = (userId: string) => `pin.${userId}`;

function hashPin(pin: string, salt: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${pin}`);
}

async function load(userId: string): Promise<LocalPin | null> {
  return JSON.parse((await secretStore.read(keyOf(userId))) ?? 'null');
}

function store(record: LocalPin): Promise<void> {
  return secretStore.write(keyOf(record.userId), JSON.stringify(record));
}

export async function savePin(userId: string, pin: string) {
  const salt = randomUUID();
  await store({ userId, salt, hash: await hashPin(pin, salt), failedAttempts: 0 });
}

export function erasePin(userId: string): Promise<void> {
  return secretStore.erase(keyOf(userId));
}

/** Undefined when this user has no PIN on this device. */
export async function pinTriesLeft(userId: string): Promise<number | undefined> {
  const record = await load(userId);
  return record ? MAX_PIN_ATTEMPTS - record.failedAttempts : undefined;
}

export async function checkPin(userId: string, pin: string) {
  const record = await load(userId);
  if (!record || record.failedAttempts >= MAX_PIN_ATTEMPTS) return { right: false, triesLeft: 0 };
  // Counted before the check, so that killing the app wins no try back.
  const failedAttempts = record.failedAttempts + 1;
  await store({ ...record, failedAttempts });
  if ((await hashPin(pin, record.salt)) !== record.hash) {
    return { right: false, triesLeft: MAX_PIN_ATTEMPTS - failedAttempts };
  }
  await store({ ...record, failedAttempts: 0 });
  return { right: true, triesLeft: MAX_PIN_ATTEMPTS };
}
