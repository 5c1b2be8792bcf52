import { stringify, type Options } from 'csv-stringify/sync';

import type { Db } from '../db/tables';
import { toTeamLeave } from './leave-list';
import { walkLeave, type Selection } from './walk';

const HEADER = [
  'Employee number',
  'Name',
  'Department',
  'Leave type',
  'First date',
  'Last date',
  'Working days in range',
];

const forSpreadsheets: Options = {
  record_delimiter: 'windows',
  escape_formulas: true,
  // Where Excel's separator is the semicolon, a cell also starts after one.
  cast: { string: (text) => text.replace(/;(?=["\s]*[-+=@－＋＝＠])/g, ";'") },
};

/** The file in pieces: the header, then the Approved requests of a few people at a time. */
export async function* leaveCsv(db: Db, selection: Selection): AsyncGenerator<string> {
  // Without the byte order mark, Excel reads the file in the computer's old code page.
  yield stringify([HEADER], { ...forSpreadsheets, bom: true });
  for await (const batch of walkLeave(db, selection)) {
    const approved = batch.filter(({ status }) => status === 'Approved');
    const rows = (await toTeamLeave(db, selection, approved)).map(({ user, ...leave }) => [
      user.employeeNo,
      user.fullName,
      user.department,
      leave.leaveTypeName,
      leave.startDate,
      leave.endDate,
      leave.daysInRange,
    ]);
    if (rows.length > 0) yield stringify(rows, forSpreadsheets);
  }
}
