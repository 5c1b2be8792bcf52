import { yearOf } from '@employee-leave/core/calendar-date';
import { useNavigation } from '@react-navigation/native';

import { RowCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/Text';
import { useBalance } from '@/hooks/api/balance';
import { useUsers } from '@/hooks/api/users';
import { useAccount } from '@/hooks/auth/account';

/** What a new organisation still lacks before its admin and others can request leave. */
export function NextSteps() {
  const { navigate } = useNavigation();
  const { me, org } = useAccount();
  const year = yearOf(org.today);
  const people = useUsers().items.length;
  const balance = useBalance(year).data;
  const steps = [
    {
      due: people === 1,
      title: 'Invite your first people',
      subtitle: 'Start with superiors, so that you can choose them for their reports',
      onPress: () => navigate('Invite'),
    },
    {
      due: people > 1 && !me.approver,
      title: 'Choose your own approver',
      subtitle: 'Set a superior for yourself. Two people may approve each other',
      onPress: () => navigate('EditUser', { id: me.id }),
    },
    {
      due: balance?.entitledDays === 0,
      title: 'Set your own allowance',
      subtitle: `You are entitled to no days in ${year} yet`,
      onPress: () => navigate('Allowance', { id: me.id, year }),
    },
  ].filter(({ due }) => due);

  if (steps.length === 0) return null;
  return (
    <>
      <SectionTitle>Next steps</SectionTitle>
      <RowCard>
        {steps.map(({ title, subtitle, onPress }) => (
          <Row key={title} {...{ title, subtitle, onPress }} />
        ))}
      </RowCard>
    </>
  );
}
