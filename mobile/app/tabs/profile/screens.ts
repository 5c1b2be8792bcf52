export { ChangePasswordScreen } from './ChangePasswordScreen';
export { EditProfileScreen } from './EditProfileScreen';
export { NewPhotoScreen } from './NewPhotoScreen';
export { ProfileScreen } from './ProfileScreen';
