import type { Problem } from './problem';

export const noApprover: Problem = {
  code: 'no_approver',
  message: 'No approver assigned, contact your administrator',
};

export function checkDecisionNote(decision: {
  approve: boolean;
  note?: string | null;
}): Problem | undefined {
  if (decision.approve || decision.note) return undefined;
  return { code: 'note_required', message: 'Note required', field: 'note' };
}
