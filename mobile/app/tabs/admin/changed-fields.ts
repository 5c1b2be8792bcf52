import { evaluate } from '@tanstack/react-form';

/** Only what differs from how the form opened, so that another admin's edits survive a save. */
export function changedFields<Fields extends object>(
  opened: { [Name in keyof Fields]?: unknown },
  submitted: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const name in submitted) {
    if (!evaluate(opened[name], submitted[name])) changes[name] = submitted[name];
  }
  return changes;
}
