import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useWaitingCount } from '@/hooks/api/approvals';

import { CalendarView } from './calendar/CalendarView';
import { ReportList } from './components/ReportList';
import { WaitingList } from './components/WaitingList';

const TITLE = 'Approvals';

type TeamView = 'waiting' | 'calendar' | 'people';

/** The Approvals tab. Its view is a parameter, so a link to the tab always opens what is waiting. */
export function TeamScreen({ route }: StaticScreenProps<{ view?: TeamView } | undefined>) {
  const navigation = useNavigation();
  const waiting = useWaitingCount();
  const options = [
    { value: 'waiting', label: waiting ? `Waiting (${waiting})` : 'Waiting' },
    { value: 'calendar', label: 'Calendar' },
    { value: 'people', label: 'People' },
  ] as const;
  const view = options.find(({ value }) => value === route.params?.view)?.value ?? 'waiting';
  const tabs = (
    <Segments<TeamView>
      label="Your team"
      options={options}
      value={view}
      onChange={(chosen) => navigation.dispatch(CommonActions.setParams({ view: chosen }))}
    />
  );

  if (view === 'calendar') {
    return <CalendarView title={TITLE} team={{ scope: 'team' }} cardHeader={tabs} />;
  }
  return (
    <Screen title={TITLE}>
      {view === 'people' ? <ReportList tabs={tabs} /> : <WaitingList tabs={tabs} />}
    </Screen>
  );
}
