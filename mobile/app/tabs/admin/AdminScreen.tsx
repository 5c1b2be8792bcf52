import { useNavigation } from '@react-navigation/native';

import { RowCard } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionTitle } from '@/components/ui/Text';
import { useAccount } from '@/hooks/auth/account';

import { NextSteps } from './components/NextSteps';

const sections = [
  {
    route: 'Users',
    icon: 'people-outline',
    title: 'Users',
    subtitle: 'Invitations, roles and superiors',
  },
  {
    route: 'Allowances',
    icon: 'hourglass-outline',
    title: 'Allowances',
    subtitle: 'Annual days, and how many carry over',
  },
  {
    route: 'OrganisationCalendar',
    icon: 'calendar-outline',
    title: 'Calendar',
    subtitle: 'Who is away, and the month for payroll',
  },
  {
    route: 'Shifts',
    icon: 'shield-outline',
    title: 'Guard shifts',
    subtitle: 'Who is on duty, where and when',
  },
  {
    route: 'LeaveTypes',
    icon: 'pricetags-outline',
    title: 'Leave types',
    subtitle: 'What people can request',
  },
  {
    route: 'Holidays',
    icon: 'sunny-outline',
    title: 'Holidays',
    subtitle: 'Dates that cost no leave',
  },
  {
    route: 'Organisation',
    icon: 'business-outline',
    title: 'Organisation',
    subtitle: 'Name, working week, time zone and country',
  },
] as const;

export function AdminScreen() {
  const navigation = useNavigation();
  const { org } = useAccount();
  return (
    <Screen title="Administration" exit="back">
      <ScrollBody>
        <SectionTitle>{org.name}</SectionTitle>
        <RowCard>
          {sections.map(({ route, icon, ...words }) => (
            <Row
              key={route}
              leading={<IconDisc name={icon} />}
              {...words}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </RowCard>
        <NextSteps />
      </ScrollBody>
    </Screen>
  );
}
