import { press } from './app-driver';

/** Chooses in a person field, by name or by a row such as "Nobody". */
export async function choosePerson(label, name) {
  await press(new RegExp(`^${label}:`));
  await press(new RegExp(`^(?!${label}:).*${name}`));
}
