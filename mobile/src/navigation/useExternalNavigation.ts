import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useRefusedOrderCount } from '../lib/esims/accessTokens';
import { markEventsHandled } from '../lib/notifications/eventLog';
import { preferences } from '../lib/preferences';
import { createHomeState } from './homeState';
import { openEsim, resolveLink } from './resolveLink';
import type { RouteParams } from './routes';

/** Navigation that no screen starts: incoming links, tapped alerts and revoked access. */
export function useExternalNavigation(navigation: NavigationContainerRef<RouteParams>): void {
  const services = useServices();
  const hasUnseenRevocation = preferences.useStore((state) => state.hasUnseenRevocation);

  useEffect(
    () =>
      services.linkSource.onUrl((url) => {
        const state = resolveLink(services, url);
        if (state) navigation.reset(state);
      }),
    [services, navigation],
  );

  useEffect(
    () =>
      services.pushGateway.onOpen(({ eventId, esimId }) => {
        // A tapped remote alert must not be displayed again when its event is downloaded.
        markEventsHandled([eventId]).catch(services.crashReporter.reportError);
        navigation.reset(openEsim(services, esimId));
      }),
    [services, navigation],
  );

  useEffect(
    () =>
      useRefusedOrderCount.subscribe(() => {
        if (navigation.getCurrentRoute()?.name === 'Payment') navigation.reset(createHomeState());
      }),
    [navigation],
  );

  useEffect(() => {
    if (!hasUnseenRevocation) return;
    preferences.update({ hasUnseenRevocation: false }).catch(services.crashReporter.reportError);
    // A link that is being opened can be the replacement of the revoked one.
    if (navigation.getCurrentRoute()?.name !== 'OrderLink')
      navigation.reset(createHomeState({ name: 'InvalidLink' }));
  }, [services, navigation, hasUnseenRevocation]);
}
