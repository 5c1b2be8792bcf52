import { formOptions } from '@/app/navigation-options';
import { onDemand } from '@/app/on-demand';

export const guardRoutes = {
  NewExchange: {
    screen: onDemand((screens) => screens.NewExchangeScreen),
    linking: 'new-exchange',
    options: formOptions,
  },
};
