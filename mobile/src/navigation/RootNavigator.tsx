import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { useDirection } from '../theme';
import type { StackState } from './homeState';
import type { RouteParams } from './routes';
import { screenLoaders } from './screenLoaders';
import { useExternalNavigation } from './useExternalNavigation';

const Stack = createNativeStackNavigator<RouteParams>();

type Props = { initialState: StackState; onReady?: () => void };

export default function RootNavigator({ initialState, onReady }: Props): ReactElement {
  const { t } = useTranslation();
  const theme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const direction = useDirection();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  useExternalNavigation(navigationRef);

  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={initialState}
      onReady={onReady}
      theme={theme}
      direction={direction}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          title: t('common.appName'),
          // Since iOS 26 a swipe anywhere goes back by default, which competes with the slider.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="Shop" getComponent={screenLoaders.Shop} />
        <Stack.Screen name="Plan" getComponent={screenLoaders.Plan} />
        <Stack.Screen name="Checkout" getComponent={screenLoaders.Checkout} />
        <Stack.Screen name="LocalePicker" getComponent={screenLoaders.LocalePicker} />
        <Stack.Screen name="Payment" getComponent={screenLoaders.Payment} />
        <Stack.Screen name="Delivery" getComponent={screenLoaders.Delivery} />
        <Stack.Screen name="MyEsim" getComponent={screenLoaders.MyEsim} />
        <Stack.Screen name="OrderLink" getComponent={screenLoaders.OrderLink} />
        <Stack.Screen name="InvalidLink" getComponent={screenLoaders.InvalidLink} />
        <Stack.Screen name="Notifications" getComponent={screenLoaders.Notifications} />
        <Stack.Screen name="TopUp" getComponent={screenLoaders.TopUp} />
        <Stack.Screen name="ManageEsim" getComponent={screenLoaders.ManageEsim} />
        <Stack.Screen name="Guide" getComponent={screenLoaders.Guide} />
        <Stack.Screen name="RecoverLinks" getComponent={screenLoaders.RecoverLinks} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
