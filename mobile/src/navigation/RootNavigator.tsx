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

import CheckoutScreen from '../screens/CheckoutScreen';
import DeliveryScreen from '../screens/DeliveryScreen';
import InvalidLinkScreen from '../screens/InvalidLinkScreen';
import GuideScreen from '../screens/GuideScreen';
import LocalePickerScreen from '../screens/LocalePickerScreen';
import ManageEsimScreen from '../screens/ManageEsimScreen';
import MyEsimScreen from '../screens/MyEsimScreen';
import NotificationsScreen from '../screens/NotificationsScreen';
import OrderLinkScreen from '../screens/OrderLinkScreen';
import PaymentScreen from '../screens/PaymentScreen';
import PlanScreen from '../screens/PlanScreen';
import RecoverLinksScreen from '../screens/RecoverLinksScreen';
import ShopScreen from '../screens/ShopScreen';
import TopUpScreen from '../screens/TopUpScreen';
import { useDirection } from '../theme';
import type { StackState } from './homeState';
import type { RouteParams } from './routes';
import { useExternalNavigation } from './useExternalNavigation';

const Stack = createNativeStackNavigator<RouteParams>();

type Props = { initialState: StackState };

export default function RootNavigator({ initialState }: Props): ReactElement {
  const { t } = useTranslation();
  const theme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const direction = useDirection();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  useExternalNavigation(navigationRef);

  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={initialState}
      theme={theme}
      direction={direction}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, title: t('common.appName') }}>
        <Stack.Screen name="Shop" component={ShopScreen} />
        <Stack.Screen name="Plan" component={PlanScreen} />
        <Stack.Screen name="Checkout" component={CheckoutScreen} />
        <Stack.Screen name="LocalePicker" component={LocalePickerScreen} />
        <Stack.Screen name="Payment" component={PaymentScreen} />
        <Stack.Screen name="Delivery" component={DeliveryScreen} />
        <Stack.Screen name="MyEsim" component={MyEsimScreen} />
        <Stack.Screen name="OrderLink" component={OrderLinkScreen} />
        <Stack.Screen name="InvalidLink" component={InvalidLinkScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="TopUp" component={TopUpScreen} />
        <Stack.Screen name="ManageEsim" component={ManageEsimScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="RecoverLinks" component={RecoverLinksScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
