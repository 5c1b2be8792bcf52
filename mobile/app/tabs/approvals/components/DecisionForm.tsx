import { checkDecisionNote } from '@employee-leave/core/decision';
import { decision } from '@employee-leave/core/schemas/approvals';
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ChangeStatus } from '@/components/form/ChangeStatus';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { FormBody } from '@/components/form/FormBody';
import { NoteField } from '@/components/form/TextField';
import { Button, ButtonRow } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { awaitsDecision, useDecide, type OpenedApproval } from '@/hooks/api/approvals';
import { useOffline } from '@/hooks/api/connection';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { OtherParts } from '../../leave/components/OtherParts';
import { ApprovalFacts } from './ApprovalFacts';
import { ApprovalWarnings } from './ApprovalWarnings';

const schema = decision.superRefine((answer, context) => {
  const problem = checkDecisionNote(answer);
  if (problem) context.addIssue({ code: 'custom', path: ['note'], message: problem.message });
});

const defaultValues = { approve: true, note: '' };

/**
 * The parts of a request that was split at New Year open on top of each other. Leaving one returns
 * to the part beneath, which may hold a note and still needs its own decision.
 */
function useMovesBetweenParts() {
  const navigation = useNavigation();
  function partBeneath() {
    const beneath = navigation.getState()?.routes.at(-2);
    return beneath?.name === 'Approval' ? (beneath.params as { id: string }).id : undefined;
  }
  return {
    openPart(id: string) {
      if (id === partBeneath()) navigation.goBack();
      else navigation.dispatch(StackActions.push('Approval', { id }));
    },
    leaveDecided() {
      if (partBeneath()) navigation.goBack();
      else navigation.navigate('Tabs', { screen: 'Approvals' }, { pop: true });
    },
  };
}

export function DecisionForm({ approval, asOf }: { approval: OpenedApproval; asOf?: string }) {
  const offline = useOffline();
  const focused = useIsFocused();
  const { openPart, leaveDecided } = useMovesBetweenParts();
  // The answer outlasts the sheet, so that its words do not change while it fades.
  const [question, setQuestion] = useState({ open: false, approving: true });
  const form = useSchemaForm({
    defaultValues,
    schema,
    change: useDecide(approval.id),
    // A slow answer must not close the other part, opened meanwhile.
    onDone: () => focused && leaveDecided(),
  });
  const open = awaitsDecision(approval);
  const { approve, note } = form.values;

  function answer(approving: boolean) {
    form.field('approve').onChange(approving);
    form.submit();
  }

  function ask(approving: boolean) {
    if (schema.safeParse({ approve: approving, note }).success)
      setQuestion({ open: true, approving });
    // This sends nothing: the form shows what is wrong with the note.
    else answer(approving);
  }

  const button = (approving: boolean) => ({
    className: 'grow basis-[7rem]',
    busy: form.status === 'sending' && approve === approving,
    disabled: offline || (form.status === 'sending' && approve !== approving),
    onPress: () => ask(approving),
  });

  return (
    <>
      <FormBody
        footer={
          <>
            <ChangeStatus of={form} />
            {open && (
              <ButtonRow>
                <Button label="Reject" variant="danger" {...button(false)} />
                <Button label="Approve" {...button(true)} />
              </ButtonRow>
            )}
          </>
        }
      >
        <ApprovalFacts approval={approval} asOf={asOf} />
        <ApprovalWarnings approval={approval} mayBeOld={asOf !== undefined} />
        {approval.kind === 'leave' && <OtherParts parts={approval.otherParts} onOpen={openPart} />}
        {open && <NoteField label="Note (required to reject)" {...form.field('note')} />}
      </FormBody>
      <ConfirmSheet
        open={question.open}
        title={`${question.approving ? 'Approve' : 'Reject'} this request?`}
        message={`Your decision on ${approval.requester.fullName}'s request is final.`}
        confirmLabel={question.approving ? 'Yes, approve' : 'Yes, reject'}
        destructive={!question.approving}
        onConfirm={() => answer(question.approving)}
        onClose={() => setQuestion({ ...question, open: false })}
      />
      <DiscardGuard active={open && form.hasUnsavedChanges && note !== ''} status={form.status} />
    </>
  );
}
