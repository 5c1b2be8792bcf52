import { getAllTimezones } from 'countries-and-timezones';

const zones = getAllTimezones({ deprecated: true });

/** Linked names too, since people look for their own city. Hermes has no Intl.supportedValuesOf. */
export const timeZoneNames = Object.keys(zones).sort();

/** Every name for the same clock, such as Europe/Kiev for Europe/Kyiv. */
export function namesOfZone(timeZone: string): string[] {
  const all = Object.values(zones);
  const main = all.find(({ name }) => name === timeZone)?.aliasOf ?? timeZone;
  return all.filter(({ name, aliasOf }) => (aliasOf ?? name) === main).map(({ name }) => name);
}

/** The IANA name in its usual letter case, or undefined when there is no such zone. */
export function readTimeZone(typed: string): string | undefined {
  if (!/^[a-z][\w/+-]*$/i.test(typed)) return undefined;
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: typed }).resolvedOptions();
    // Intl would turn Asia/Kolkata into its older name.
    const listed = timeZoneNames.find((name) => name.toLowerCase() === typed.toLowerCase());
    // Intl also takes abbreviations of its own, among which BST is Bangladesh and AST is Alaska.
    return listed ?? (typed.includes('/') ? timeZone : undefined);
  } catch {
    return undefined;
  }
}
