import { readPhone } from '@employee-leave/core/phone';
import type { ProfileChanges, User } from '@employee-leave/core/schemas/people';
import { v4 as randomId } from 'uuid';

import type { Db } from '../db/tables';
import { findUserRow, readUser, updateUser } from '../people/users';
import { notFound, unauthenticated, valueOf } from '../refusal';
import type { Locked } from '../writes/locks';
import type { PhotoVersions } from './image';

async function updateActor({ db, actor }: Locked, changes: Parameters<typeof updateUser>[2]) {
  await updateUser(db, (await findUserRow(db, actor)) ?? unauthenticated(), changes);
  return readUser(db, actor);
}

export function changeProfile(locked: Locked, changes: ProfileChanges): Promise<User> {
  if (typeof changes.phone !== 'string') return updateActor(locked, changes);
  const phone = valueOf(readPhone(changes.phone, locked.org.country));
  return updateActor(locked, { ...changes, phone });
}

/** Each photo has a new id, so a client may keep what it has fetched. */
export async function replacePhoto(locked: Locked, versions: PhotoVersions | null): Promise<User> {
  const { db, actor } = locked;
  await db.deleteFrom('photos').where('userId', '=', actor.id).execute();
  if (!versions) return updateActor(locked, { photoId: null });
  const photoId = randomId();
  await db
    .insertInto('photos')
    .values({ ...versions, id: photoId, userId: actor.id })
    .execute();
  return updateActor(locked, { photoId });
}

export async function readPhoto(
  db: Db,
  orgId: string,
  id: string,
  size: keyof PhotoVersions,
): Promise<Buffer> {
  const photo = await db
    .selectFrom('photos')
    .innerJoin('users', 'users.id', 'photos.userId')
    .select((eb) => eb.ref(size).as('bytes'))
    .where('photos.id', '=', id)
    .where('orgId', '=', orgId)
    .executeTakeFirst();
  return photo?.bytes ?? notFound('photo');
}
