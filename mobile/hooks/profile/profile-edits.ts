import { readPhone, type PhoneEntry } from '@employee-leave/core/phone';
import { fullName, type ProfileChanges } from '@employee-leave/core/schemas/people';
import { z } from 'zod';

/** What was typed, and the saved value that it replaced. An untouched field is null. */
export interface ProfileEdits {
  fullName: { text: string; was: string } | null;
  phone: (PhoneEntry & { was: string | null }) | null;
}

export const noEdits: ProfileEdits = { fullName: null, phone: null };

/**
 * Turns edits into the fields that changed, judged by their cleaned value. A field in `unconfirmed`
 * went out in a call that got no answer, so even its old value is a change.
 */
export function changesSchema(unconfirmed: ProfileChanges) {
  return z.custom<ProfileEdits>().transform((edits, context) => {
    const changes: ProfileChanges = {};
    const refuse = (field: keyof ProfileEdits, message?: string) =>
      context.addIssue({ code: 'custom', path: [field], message });

    if (edits.fullName) {
      const { data, error } = fullName.safeParse(edits.fullName.text);
      if (error) refuse('fullName', error.issues[0]?.message);
      else if (data !== edits.fullName.was || 'fullName' in unconfirmed) changes.fullName = data;
    }
    if (edits.phone) {
      const { value, problem } = readPhone(edits.phone.text, edits.phone.country);
      if (problem) refuse('phone', problem.message);
      else if (value !== edits.phone.was || 'phone' in unconfirmed) changes.phone = value;
    }
    return changes;
  });
}
