import { createStaticNavigation, type StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { containerProps, formOptions, linkingFrom } from '../navigation-options';
import { onDemand } from '../on-demand';
import { SignInScreen } from './SignInScreen';

export const AuthStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    SignIn: { screen: SignInScreen, linking: '' },
    CreateOrganisation: {
      screen: onDemand((screens) => screens.CreateOrganisationScreen),
      linking: 'create-organisation',
      options: formOptions,
    },
  },
});

export type AuthRoutes = StaticParamList<typeof AuthStack>;

const Navigation = createStaticNavigation(AuthStack);
const linking = linkingFrom('SignIn');

export function AuthNavigator() {
  return <Navigation {...containerProps} linking={linking} />;
}
