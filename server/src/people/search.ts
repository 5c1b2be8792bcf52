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

/** True where each word of the search, in any order, is in one of the columns. */
export function matching(search: string | undefined, columns: string[]) {
  const text = sql.join(
    columns.map((column) => sql.ref(column)),
    sql` || ' ' || `,
  );
  const tests = [...new Set(searchForm(search ?? '').split(' '))].map((word) => {
    const pattern = `%${word.replace(/[!%_]/g, '!$&')}%`;
    return sql`(${text}) like ${pattern} escape '!'`;
  });
  return sql<SqlBool>`${sql.join(tests, sql` and `)}`;
}
