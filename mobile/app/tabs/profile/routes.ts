import { formOptions } from '@/app/navigation-options';
import { onDemand } from '@/app/on-demand';

export const profileRoutes = {
  EditProfile: {
    screen: onDemand((screens) => screens.EditProfileScreen),
    linking: 'profile/edit',
    options: formOptions,
  },
  NewPhoto: {
    screen: onDemand((screens) => screens.NewPhotoScreen),
    linking: 'profile/photo',
    options: formOptions,
  },
  ChangePin: {
    screen: onDemand((screens) => screens.ChangePinScreen),
    linking: 'profile/pin',
    options: formOptions,
  },
  ChangePassword: {
    screen: onDemand((screens) => screens.ChangePasswordScreen),
    linking: 'profile/password',
    options: formOptions,
  },
};
