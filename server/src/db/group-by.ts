/** Gives a look-up of the rows that have a value in this column, in the order that they came. */
export function groupBy<Key extends string, Row extends Record<Key, string>>(
  rows: Row[],
  key: Key,
) {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row[key]);
    if (group) group.push(row);
    else groups.set(row[key], [row]);
  }
  return (value: string) => groups.get(value) ?? [];
}
