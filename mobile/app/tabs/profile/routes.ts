import { formOptions } from '@/app/navigation-options';
import { onDemand } from '@/app/on-demand';

export const profileRoutes = {
  ChangePin: {
    screen: onDemand((screens) => screens.ChangePinScreen),
    linking: 'profile/pin',
    options: formOptions,
  },
};
