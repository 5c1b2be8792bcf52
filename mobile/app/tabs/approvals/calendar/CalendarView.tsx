import { yearOf } from '@employee-leave/core/calendar-date';
import { formatMonth, wholeMonth } from '@employee-leave/core/calendar-month';
import { formatDate } from '@employee-leave/core/format';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorText } from '@/components/ui/ErrorText';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle, Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { useOffline } from '@/hooks/api/connection';
import { useAwayOn, useTeamCalendar, type Team } from '@/hooks/api/team';
import { useAsOf } from '@/hooks/api/useAsOf';
import { useAccount } from '@/hooks/auth/account';
import { joinFacts } from '@/utils/names';

import { AwayRow } from './AwayRow';
import { describeAway } from './DayCell';
import { MonthGrid } from './MonthGrid';
import { useMonthDownload } from './useMonthDownload';

// Below this width, seven 44 pt days fit only if the card reaches into the page's margin.
const NARROW_WIDTH = 354;

interface Props extends Pick<ComponentProps<typeof Screen>, 'title' | 'exit'> {
  team: Team;
  /** At the top of the month's card. */
  cardHeader: ReactNode;
}

/** Stands in for the counts, so that a month which has not loaded is not read as an empty one. */
function MonthNotLoaded({ error }: { error?: string }) {
  const offline = useOffline();
  return (
    <Text size="small" tone={offline || error ? 'amber' : 'soft'} className="shrink">
      {offline ? 'This month is not saved on this device' : (error ?? 'Loading the month')}
    </Text>
  );
}

/** A month with the number away each day, and the chosen day's people beneath. */
export function CalendarView({ team, cardHeader, ...screen }: Props) {
  const { today } = useAccount().org;
  const [date, setDate] = useState(today);
  const month = wholeMonth(date);
  const calendar = useTeamCalendar(team, month);
  const asOf = useAsOf(calendar);
  const away = useAwayOn(team, date);
  const download = useMonthDownload(team, month);
  const offline = useOffline();
  const narrow = useWindowDimensions().width < NARROW_WIDTH;
  const day = calendar.data?.days.find((one) => one.date === date);

  return (
    <Screen
      {...screen}
      action={
        download.busy ? (
          <ActivityIndicator aria-label="Downloading" color={colors.white} className="h-11 w-11" />
        ) : (
          <IconButton
            icon="download-outline"
            label={`Download ${formatMonth(date)}`}
            look="onNavy"
            disabled={offline}
            onPress={download.start}
          />
        )
      }
    >
      {!!download.failure && (
        <View className="px-3.5 pt-3.5">
          <ErrorText message={download.failure} />
        </View>
      )}
      <PagedList
        list={away}
        above={
          <>
            <Card className={narrow ? '-mx-2.5' : ''}>
              {cardHeader}
              <View className={narrow ? '' : 'px-2'}>
                <MonthGrid chosen={date} days={calendar.data?.days} onChoose={setDate} />
              </View>
            </Card>
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
              <SectionTitle>
                {joinFacts(
                  formatDate(date, { weekday: true, impliedYear: yearOf(today) }),
                  day?.holiday,
                )}
              </SectionTitle>
              {day ? (
                <Text size="small" tone="soft" className="max-w-full">
                  {joinFacts(describeAway(day), asOf)}
                </Text>
              ) : (
                <MonthNotLoaded error={calendar.error?.message} />
              )}
            </View>
          </>
        }
        renderItem={(leave) => <AwayRow leave={leave} decides={team.scope === 'team'} />}
        empty={
          <EmptyState
            icon="people-outline"
            title="No leave on this day"
            message="Choose a day with a number to see who is away."
          />
        }
      />
    </Screen>
  );
}
