import { checkDecisionNote } from '@employee-leave/core/decision';
import { decision, type Approval } from '@employee-leave/core/schemas/approvals';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { DiscardGuard } from '@/components/form/DiscardGuard';
import { FormBody } from '@/components/form/FormBody';
import { NoteField } from '@/components/form/TextField';
import { Button, ButtonRow } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { NotLoaded } from '@/components/ui/EmptyState';
import { ErrorText } from '@/components/ui/ErrorText';
import { StatusPill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { confirmSuccess } from '@/components/ui/Toast';
import { awaitsDecision, useApproval, useDecide } from '@/hooks/api/approvals';
import { useOffline } from '@/hooks/api/connection';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { OtherParts } from '../leave/components/OtherParts';
import { ApprovalFacts } from './components/ApprovalFacts';

const schema = decision.superRefine((answer, context) => {
  const problem = checkDecisionNote(answer);
  if (problem) context.addIssue({ code: 'custom', path: ['note'], message: problem.message });
});

const defaultValues = { approve: true, note: '' };

function DecisionForm({ approval, asOf }: { approval: Approval; asOf?: string }) {
  const navigation = useNavigation();
  const offline = useOffline();
  const decide = useDecide(approval.id);
  const [asking, setAsking] = useState(false);
  const form = useSchemaForm({
    defaultValues,
    schema,
    onSubmit: decide.mutateAsync,
    onDone: () => {
      confirmSuccess(decide.variables?.approve ? 'Request approved' : 'Request rejected');
      navigation.navigate('Tabs', { screen: 'Approvals' }, { pop: true });
    },
  });
  const open = awaitsDecision(approval);
  const { approve, note } = form.values;

  function answer(approving: boolean) {
    form.field('approve').onChange(approving);
    form.submit();
  }

  const button = (approving: boolean) => ({
    className: 'grow basis-[7rem]',
    busy: form.submitting && approve === approving,
    disabled: offline || (form.submitting && approve !== approving),
  });

  return (
    <>
      <FormBody
        footer={
          <>
            <ErrorText message={form.error} />
            {open && (
              <ButtonRow>
                <Button
                  label="Reject"
                  variant="danger"
                  {...button(false)}
                  onPress={() => answer(false)}
                />
                <Button label="Approve" {...button(true)} onPress={() => setAsking(true)} />
              </ButtonRow>
            )}
          </>
        }
      >
        <ApprovalFacts approval={approval} asOf={asOf} />
        {approval.kind === 'leave' && (
          <OtherParts
            parts={approval.otherParts}
            onOpen={(id) => navigation.dispatch(StackActions.push('Approval', { id }))}
          />
        )}
        {open && <NoteField label="Note (required to reject)" {...form.field('note')} />}
      </FormBody>
      <ConfirmSheet
        open={asking}
        title="Approve this request?"
        message={`Your decision on ${approval.requester.fullName}'s request is final.`}
        confirmLabel="Yes, approve"
        onConfirm={() => answer(true)}
        onClose={() => setAsking(false)}
      />
      <DiscardGuard active={open && form.hasUnsavedChanges && note !== ''} />
    </>
  );
}

export function ApprovalScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { query, approval, asOf } = useApproval(route.params.id);
  return (
    <Screen
      title="Approval"
      exit="back"
      action={approval && <StatusPill status={approval.status} />}
    >
      {approval ? (
        <DecisionForm key={approval.id} approval={approval} asOf={asOf} />
      ) : (
        <NotLoaded query={query} />
      )}
    </Screen>
  );
}
