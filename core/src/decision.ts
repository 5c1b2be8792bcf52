import type { Problem } from './problem';

export const noApprover: Problem = {
  code: 'no_approver',
  message: 'No approver assigned, contact your administrator',
};

export const noteRequired: Problem = {
  code: 'note_required',
  message: 'Note required',
  field: 'note',
};

export function checkDecisionNote(decision: {
  approve: boolean;
  note?: string | null;
}): Problem | undefined {
  return decision.approve || decision.note ? undefined : noteRequired;
}
