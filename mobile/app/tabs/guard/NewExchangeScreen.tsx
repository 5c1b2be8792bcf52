import { id } from '@employee-leave/core/schemas/fields';
import { newGuardExchange } from '@employee-leave/core/schemas/guard';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { FormScreen } from '@/components/form/FormScreen';
import { PersonField } from '@/components/form/PersonField';
import { NoteField } from '@/components/form/TextField';
import { EmptyState } from '@/components/ui/EmptyState';
import { NoApproverPanel } from '@/components/ui/NoApproverPanel';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useRequestExchange, useUpcomingShifts } from '@/hooks/api/guard';
import { useAccount } from '@/hooks/auth/account';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { ShiftField } from './components/ShiftField';

const TITLE = 'New guard exchange';
const NOTHING_TO_GIVE = 'An exchange needs a shift of your own. Your administrator assigns them.';

const emptyExchange = { requesterShiftId: '', colleagueId: '', colleagueShiftId: '', note: '' };

// The server knows the colleague by their shift.
const schema = newGuardExchange
  .extend({ colleagueId: id('Choose a colleague') })
  .transform(({ requesterShiftId, colleagueShiftId, note }) => ({
    requesterShiftId,
    colleagueShiftId,
    note,
  }));

export function NewExchangeScreen({ route }: StaticScreenProps<{ shiftId?: string } | undefined>) {
  const navigation = useNavigation();
  const { me } = useAccount();
  const form = useSchemaForm({
    defaultValues: { ...emptyExchange, requesterShiftId: route.params?.shiftId ?? '' },
    schema,
    change: useRequestExchange(),
    onDone: () =>
      navigation.navigate('Tabs', { screen: 'Guard', params: { tab: 'sent' } }, { pop: true }),
  });
  const { field, values } = form;
  const mine = useUpcomingShifts(me.id);
  const theirs = useUpcomingShifts(values.colleagueId);

  function setColleague(colleagueId: string) {
    if (colleagueId === values.colleagueId) return;
    field('colleagueId').onChange(colleagueId);
    field('colleagueShiftId').onChange('');
  }

  if (mine.data?.length === 0 && !form.hasUnsavedChanges) {
    return (
      <Screen title={TITLE} header="light" exit="close">
        <ScrollBody>
          <EmptyState
            icon="shield-outline"
            title="You have no upcoming shifts"
            message={NOTHING_TO_GIVE}
          />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel="Request exchange"
      submitDisabled={!me.approver}
    >
      <NoApproverPanel />
      <ShiftField
        label="Your shift"
        shifts={mine}
        noneHint={NOTHING_TO_GIVE}
        {...field('requesterShiftId')}
      />
      <PersonField
        label="Colleague"
        source="colleagues"
        {...field('colleagueId')}
        onChange={setColleague}
      />
      <ShiftField
        label="Their shift"
        shifts={theirs}
        noneHint="They have no upcoming shifts. Choose another colleague"
        {...field('colleagueShiftId')}
      />
      <NoteField
        label="Note (optional)"
        hint="For your colleague and approver"
        {...field('note')}
      />
    </FormScreen>
  );
}
