import { readPhone, type PhoneEntry } from '@employee-leave/core/phone';
import { fullName, type ProfileChanges, type User } from '@employee-leave/core/schemas/people';
import { z } from 'zod';

/** What was typed. An untouched field is null. */
export interface ProfileEdits {
  fullName: { text: string } | null;
  phone: PhoneEntry | null;
}

export const noEdits: ProfileEdits = { fullName: null, phone: null };

/** Turns edits into the fields whose cleaned value differs from the saved one. */
export function changesFrom(saved: Pick<User, 'fullName' | 'phone'>) {
  return z.custom<ProfileEdits>().transform((edits, context) => {
    const changes: ProfileChanges = {};
    const refuse = (field: keyof ProfileEdits, message?: string) =>
      context.addIssue({ code: 'custom', path: [field], message });

    if (edits.fullName) {
      const { data, error } = fullName.safeParse(edits.fullName.text);
      if (error) refuse('fullName', error.issues[0]?.message);
      else if (data !== saved.fullName) changes.fullName = data;
    }
    if (edits.phone) {
      const { value, problem } = readPhone(edits.phone.text, edits.phone.country);
      if (problem) refuse('phone', problem.message);
      else if (value !== saved.phone) changes.phone = value;
    }
    return changes;
  });
}
