import { yearOf } from '@employee-leave/core/calendar-date';
import { useNavigation } from '@react-navigation/native';

import { useAccount } from '@/hooks/auth/account';

/**
 * A screen's year menu, which keeps its choice in the route. It runs from next year back to the
 * year before the organisation began, which recorded leave can reach.
 */
export function useYearChoice(inRoute: number | undefined) {
  const navigation = useNavigation();
  const { today, createdAt } = useAccount().org;
  const latest = yearOf(today) + 1;
  const years = Array.from({ length: latest - yearOf(createdAt) + 2 }, (_, back) => latest - back);
  // An address gives the year as text, and may give anything.
  const chosen = years.find((year) => year === Number(inRoute));
  const menu = {
    label: 'Year',
    options: years.map((value) => ({ value, label: String(value) })),
    value: chosen ?? yearOf(today),
    onChange: (year: number | undefined) => navigation.setParams({ year }),
  };
  return { menu, chosen, year: menu.value };
}
