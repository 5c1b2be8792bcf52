import { formOptions } from '@/app/navigation-options';

import { NewLeaveScreen } from './NewLeaveScreen';
import { RequestScreen } from './RequestScreen';

export const leaveRoutes = {
  NewLeave: { screen: NewLeaveScreen, linking: 'new-leave', options: formOptions },
  Request: { screen: RequestScreen, linking: 'requests/:id' },
};
