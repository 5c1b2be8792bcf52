import type { PasswordChange } from '@employee-leave/core/schemas/auth';

import type { Db, ReceiptRow } from '../db/tables';
import { findUserRow } from '../people/users';
import { refuse, unauthenticated } from '../refusal';
import { instant, type Services } from '../services';
import { withAccountsLock } from '../writes/locks';
import {
  findReceipt,
  refuseOtherDetails,
  requireSameWrite,
  storeReceipt,
} from '../writes/receipts';
import { noCode, setSecrets } from './accounts';
import { hashNewPassword, secretMatches } from './passwords';
import { endSessionsOf, findSession, type Session } from './sessions';
import { throttled } from './throttle';

// The receipt holds nothing of the passwords. A repeat is known by the one that is now stored.
const FINGERPRINT = 'password change';

type Change = PasswordChange & { session: Session; address: string };

const readAccount = async (db: Db, session: Session) =>
  (await findUserRow(db, session)) ?? unauthenticated();

const receiptOf = async (db: Db, { write }: Session) => write && findReceipt(db, write);

async function confirmRepeat(services: Services, change: Change, receipt: ReceiptRow) {
  requireSameWrite(receipt, FINGERPRINT);
  const { email, passwordHash } = await readAccount(services.db, change.session);
  const isStored = await throttled(
    services,
    { email, address: change.address },
    () => secretMatches(passwordHash, change.password),
    async (_db, matches) => matches || undefined,
  );
  if (!isStored) refuseOtherDetails();
}

export async function changePassword(services: Services, change: Change): Promise<void> {
  const { session, address, password, currentPassword } = change;
  // In this order, a hash that this very write has replaced comes with the write's receipt.
  const { email, passwordHash: oldHash } = await readAccount(services.db, session);
  const earlier = await receiptOf(services.db, session);
  if (earlier) return confirmRepeat(services, change, earlier);

  if (oldHash && currentPassword === undefined) {
    refuse('wrong_password', 'Enter your current password', 'currentPassword');
  }
  if (oldHash && currentPassword === password) {
    refuse('invalid', 'Choose a password that differs from the current one', 'password');
  }

  async function newHash() {
    const allowed = !oldHash || (await secretMatches(oldHash, currentPassword ?? ''));
    return allowed ? hashNewPassword(password, 'password') : undefined;
  }

  async function store(db: Db, passwordHash: string | undefined) {
    if (!(await findSession(db, session))) unauthenticated();
    if (!passwordHash) return undefined;
    const overtakenBy = await receiptOf(db, session);
    if (overtakenBy) return { overtakenBy };
    if ((await readAccount(db, session)).passwordHash !== oldHash) return undefined;
    await setSecrets(db, session.id, { ...noCode, passwordHash });
    await endSessionsOf(db, session.id, session);
    if (session.write) {
      const { ownerId, key } = session.write;
      const createdAt = instant(services.clock());
      await storeReceipt(db, { ownerId, key, fingerprint: FINGERPRINT, createdAt });
    }
    return {};
  }

  // Throttled like a sign-in, or an unlocked phone could be used to guess the password. A first
  // password guesses nothing.
  const stored = oldHash
    ? await throttled(services, { email, address }, newHash, store)
    : await newHash().then((hash) => withAccountsLock(services.db, (db) => store(db, hash)));
  if (!stored) refuse('wrong_password', 'The current password is not right', 'currentPassword');
  if (stored.overtakenBy) await confirmRepeat(services, change, stored.overtakenBy);
}
