import { searchForm } from '@employee-leave/core/text';
import { sql, type SqlBool } from 'kysely';

import type { UserRow } from '../db/tables';

// Some characters unfold into many, and PostgreSQL limits the size of an index entry.
const MAX_SORT_LENGTH = 200;

/** Letter case and accents are folded before storing, since the two engines fold differently. */
export function searchColumns(user: Pick<UserRow, 'fullName' | 'employeeNo' | 'department'>) {
  return {
    sortName: Array.from(searchForm(user.fullName)).slice(0, MAX_SORT_LENGTH).join(''),
    searchText: [user.fullName, user.employeeNo, user.department].map(searchForm).join(' '),
  };
}

/** A LIKE pattern for this very text, to be used with `escape '!'`. */
const literally = (text: string) => text.replace(/[!%_]/g, '!$&');

/** True where the column is the text with any letters in place of those that have a case. */
export function shapedLike(column: string, text: string) {
  const pattern = literally(text).replace(/[\p{Lu}\p{Ll}]/gu, '_');
  return sql<SqlBool>`${sql.ref(column)} like ${pattern} escape '!'`;
}

/** True where each word of the search, in any order, is in one of the columns. */
export function matching(search: string | undefined, columns: string[]) {
  const text = sql.join(
    columns.map((column) => sql.ref(column)),
    sql` || ' ' || `,
  );
  // "Lima, A." is two words.
  const words = new Set(
    searchForm(search ?? '')
      .replace(/[,;\u060c]|\.(?= |$)/g, ' ')
      .split(' '),
  );
  const tests = [...words].map((word) => sql`(${text}) like ${`%${literally(word)}%`} escape '!'`);
  return sql<SqlBool>`${sql.join(tests, sql` and `)}`;
}
