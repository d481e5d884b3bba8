import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import CheckoutScreen from '../screens/CheckoutScreen';
import DeliveryScreen from '../screens/DeliveryScreen';
import LocalePickerScreen from '../screens/LocalePickerScreen';
import PaymentScreen from '../screens/PaymentScreen';
import PlanScreen from '../screens/PlanScreen';
import ShopScreen from '../screens/ShopScreen';
import type { StackState } from './homeState';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

type Props = { initialState: StackState };

export default function RootNavigator({ initialState }: Props): ReactElement {
  const { t } = useTranslation();
  const theme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer initialState={initialState} theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false, title: t('common.appName') }}>
        <Stack.Screen name="Shop" component={ShopScreen} />
        <Stack.Screen name="Plan" component={PlanScreen} />
        <Stack.Screen name="Checkout" component={CheckoutScreen} />
        <Stack.Screen name="LocalePicker" component={LocalePickerScreen} />
        <Stack.Screen name="Payment" component={PaymentScreen} />
        <Stack.Screen name="Delivery" component={DeliveryScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
