import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { PeopleList, useSearch } from '@/components/form/PeopleList';
import { PersonRow } from '@/components/ui/PersonRow';
import { Text } from '@/components/ui/Text';
import { useReports } from '@/hooks/api/team';
import { useAsOf } from '@/hooks/api/useAsOf';
import { formatDaysLeft } from '@/utils/days-left';

import { describeMember } from './describe-member';
import { TeamListHeader } from './TeamListHeader';

/** The superior's direct reports, with the annual leave that each has left this year. */
export function ReportList({ tabs }: { tabs: ReactNode }) {
  const navigation = useNavigation();
  const search = useSearch();
  const reports = useReports(search.words);
  const asOf = useAsOf(reports.query);
  return (
    <PeopleList
      list={reports}
      search={search}
      tabs={<TeamListHeader tabs={tabs} asOf={asOf} />}
      renderItem={(report) => (
        <PersonRow
          person={report}
          subtitle={describeMember(report)}
          trailing={
            <Text size="small" weight="semibold" className="max-w-full">
              {formatDaysLeft(report.balance)}
            </Text>
          }
          chevron
          onPress={() => navigation.navigate('Person', { id: report.id })}
        />
      )}
    />
  );
}
