import { v7 as newId } from 'uuid';

/** Stores many copies of a request, each for a new copy of its owner. */
export async function addCrowd(db, { id, userId }, size) {
  const rowOf = (table, id) =>
    db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  const [user, request] = [await rowOf('users', userId), await rowOf('leaveRequests', id)];
  const users = Array.from({ length: size }, () => newId()).map((id) => ({
    ...user,
    id,
    email: `${id}@example.org`,
    employeeNo: id,
    numberKey: id,
  }));
  await db.insertInto('users').values(users).execute();
  const copies = users.map(({ id }) => ({ ...request, id: newId(), userId: id }));
  await db.insertInto('leaveRequests').values(copies).execute();
}
