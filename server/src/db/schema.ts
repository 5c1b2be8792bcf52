import Sqlite from 'better-sqlite3';

import { migrate, migrations } from './migrate';
import { queriesOver } from './sqlite';

export interface TableShape {
  name: string;
  columns: string[];
  holdsBytes: boolean;
}

function readTables(file: Sqlite.Database): TableShape[] {
  const names = (query: string, ...values: string[]) =>
    file
      .prepare<string[], string>(query)
      .pluck()
      .all(...values);
  const visited = new Set(['migrations']);
  const ordered: TableShape[] = [];

  function visit(name: string): void {
    if (visited.has(name)) return;
    visited.add(name);
    names('select "table" from pragma_foreign_key_list(?)', name).forEach(visit);
    ordered.push({
      name,
      columns: names('select name from pragma_table_info(?)', name),
      holdsBytes: names('select type from pragma_table_info(?)', name).includes('BLOB'),
    });
  }

  const all = `select name from sqlite_schema where type = 'table' and name not like 'sqlite%'`;
  names(all).forEach(visit);
  return ordered;
}

/**
 * The tables that hold data at a version of the schema, each after those that it refers to. They
 * are read from a trial run of the migrations, which give both engines the same tables.
 */
export async function tablesAt(version = migrations.length): Promise<TableShape[]> {
  const file = new Sqlite(':memory:');
  try {
    await migrate(queriesOver(file), migrations.slice(0, version));
    return readTables(file);
  } finally {
    file.close();
  }
}
