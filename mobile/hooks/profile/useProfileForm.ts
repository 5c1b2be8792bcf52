import { phoneEntry, readPhone, type PhoneEntry } from '@employee-leave/core/phone';
import { useEffect, useEffectEvent } from 'react';

import { useSaveProfile } from '@/hooks/api/me';
import { useAccount } from '@/hooks/auth/account';
import { useSchemaForm, type FieldBinding, type Submission } from '@/hooks/useSchemaForm';

import { readDraft, updateDraft } from './draft';
import { changesFrom, noEdits } from './profile-edits';

/** The name and phone form. An untouched field shows the latest saved value, a touched one never. */
export function useProfileForm(onSaved: () => void) {
  const { me, org } = useAccount();
  const schema = changesFrom(me);
  const form = useSchemaForm({
    defaultValues: noEdits,
    schema,
    change: useSaveProfile(),
    keepsLaterEdits: true,
    onDone() {
      // The screen stays open if a photo is being cropped on top of it.
      form.restart(noEdits);
      onSaved();
    },
  });
  const edits = form.values;
  const { data: changes } = schema.safeParse(edits);
  const unsaved = form.hasUnsavedChanges && (!changes || Object.keys(changes).length > 0);

  const restoreDraft = useEffectEvent(() => {
    const kept = readDraft(me.id).edits;
    if (kept?.fullName) form.field('fullName').onChange(kept.fullName);
    if (kept?.phone) form.field('phone').onChange(kept.phone);
  });
  useEffect(() => restoreDraft(), []);
  useEffect(
    () => updateDraft(me.id, { edits: unsaved ? edits : undefined }),
    [me.id, edits, unsaved],
  );

  const nameField = form.field('fullName');
  const name: FieldBinding<string> = {
    ...nameField,
    value: edits.fullName?.text ?? me.fullName,
    onChange: (text) => nameField.onChange({ text }),
  };

  const phoneField = form.field('phone');
  const phone: FieldBinding<PhoneEntry> = {
    ...phoneField,
    value: edits.phone ?? phoneEntry(me.phone, org.country),
    onBlur: leavePhone,
  };

  /** Formats a good number, and shows what is wrong with any other. */
  function leavePhone() {
    if (!edits.phone) return;
    const { value, problem } = readPhone(edits.phone.text, edits.phone.country);
    if (problem) return phoneField.onBlur?.();
    const tidy = phoneEntry(value, edits.phone.country);
    if (tidy.text !== edits.phone.text || tidy.country !== edits.phone.country) {
      phone.onChange(tidy);
    }
  }

  const submission: Submission = {
    ...form,
    hasUnsavedChanges: unsaved || form.status === 'sending' || form.status === 'unconfirmed',
    submit() {
      // The return key gets here even while the button is disabled.
      if (!unsaved) return;
      // Formatting during the call would look like a further edit.
      leavePhone();
      form.submit();
    },
  };
  const discard = () => updateDraft(me.id, { edits: undefined });
  return { submission, canSave: unsaved, name, phone, discard };
}
