import { formOptions } from '@/app/navigation-options';
import { onDemand } from '@/app/on-demand';

import { NewLeaveScreen, RecordLeaveScreen } from './NewLeaveScreen';
import { RequestScreen } from './RequestScreen';

export const leaveRoutes = {
  NewLeave: { screen: NewLeaveScreen, linking: 'new-leave', options: formOptions },
  Request: { screen: RequestScreen, linking: 'requests/:id' },
  GiveBack: {
    screen: onDemand((screens) => screens.GiveBackScreen),
    linking: 'requests/:id/give-back',
    options: formOptions,
  },
  Balance: { screen: onDemand((screens) => screens.BalanceScreen), linking: 'balance' },
  YearHolidays: { screen: onDemand((screens) => screens.YearHolidaysScreen), linking: 'holidays' },
  Person: { screen: onDemand((screens) => screens.PersonScreen), linking: 'person/:id' },
  RecordLeave: {
    screen: RecordLeaveScreen,
    linking: 'person/:id/record-leave',
    options: formOptions,
  },
};
