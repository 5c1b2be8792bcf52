// One entry for all of them: Metro would move what separate entries share into the first download.

export { CreateOrganisationScreen } from './auth/CreateOrganisationScreen';

export { ChangePasswordScreen } from './tabs/profile/ChangePasswordScreen';
export { EditProfileScreen } from './tabs/profile/EditProfileScreen';
export { NewPhotoScreen } from './tabs/profile/NewPhotoScreen';
export { ProfileScreen } from './tabs/profile/ProfileScreen';

export { ChangePinScreen } from './auth/pin/ChangePinScreen';

export { ApprovalScreen } from './tabs/approvals/ApprovalScreen';

export * from './tabs/admin/screens';
export { ExchangesScreen } from './tabs/guard/ExchangesScreen';
export { NewExchangeScreen } from './tabs/guard/NewExchangeScreen';
