import { cleanIdentifier, searchForm } from '@employee-leave/core/text';
import { sql, type SqlBool } from 'kysely';

import type { UserRow } from '../db/tables';

// Some characters unfold into many, and PostgreSQL limits the size of an index entry.
const MAX_SORT_LENGTH = 200;

/** The form in which two employee numbers are compared. */
export const numberKeyOf = (employeeNo: string) => cleanIdentifier(employeeNo).toUpperCase();

/** Letter case and accents are folded before storing, since the two engines fold differently. */
export function searchColumns(user: Pick<UserRow, 'fullName' | 'employeeNo' | 'department'>) {
  return {
    sortName: Array.from(searchForm(user.fullName)).slice(0, MAX_SORT_LENGTH).join(''),
    searchText: [user.fullName, user.employeeNo, user.department].map(searchForm).join(' '),
    numberKey: numberKeyOf(user.employeeNo),
  };
}

const escapeWildcards = (text: string) => text.replace(/[!%_]/g, '!$&');

const like = (column: string, pattern: string) =>
  sql<SqlBool>`${sql.ref(column)} like ${pattern} escape '!'`;

/** True where each word of the search, in any order, is in the search text or in the e-mail. */
export function matching(search: string | undefined, columns: { text: string; email?: string }) {
  // "Lima, A." is two words.
  const words = cleanIdentifier(search ?? '')
    .replace(/[,;\u060c]|\.(?= |$)/g, ' ')
    .split(' ');
  const tests = [...new Set(words)].map((word) => {
    const inText = like(columns.text, `%${escapeWildcards(searchForm(word))}%`);
    if (!columns.email) return inText;
    // An e-mail keeps its accents.
    return sql`(${inText} or ${like(columns.email, `%${escapeWildcards(word.toLowerCase())}%`)})`;
  });
  return sql<SqlBool>`${sql.join(tests, sql` and `)}`;
}
