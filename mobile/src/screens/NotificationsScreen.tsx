import { Fragment, type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../components/common/AppText';
import BackButton from '../components/common/BackButton';
import Divider from '../components/common/Divider';
import InfoRow from '../components/common/InfoRow';
import Screen from '../components/common/Screen';
import AboutCard from '../components/notifications/AboutCard';
import AlertSettings from '../components/notifications/AlertSettings';
import EventRow from '../components/notifications/EventRow';
import UnreadDot from '../components/notifications/UnreadDot';
import { useServices } from '../context/ServicesContext';
import { useEvents } from '../hooks/useEvents';
import { useNow } from '../hooks/useNow';
import { deviceSettings } from '../lib/notifications/deviceSettings';
import { spacing } from '../theme';

export default function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const { reportError } = useServices().crashReporter;
  const now = useNow();
  const events = useEvents();
  const [previouslyReadAt] = useState(() => deviceSettings.useStore.getState().lastReadAt);
  // The server's time of the newest event, because the phone's clock can differ from the server's.
  const lastReadAt = events[0]?.event.createdAt ?? 0;

  useEffect(() => {
    if (lastReadAt > previouslyReadAt) deviceSettings.update({ lastReadAt }).catch(reportError);
  }, [lastReadAt, previouslyReadAt, reportError]);

  return (
    <Screen title={t('notifications.title')} startButton={<BackButton />}>
      <View style={styles.events}>
        {events.length === 0 && (
          <InfoRow
            icon="notifications-outline"
            tone="neutral"
            title={t('notifications.empty.title')}
            subtitle={t('notifications.empty.subtitle')}
          />
        )}
        {events.map(({ event, esim }, eventIndex) => (
          <Fragment key={event.id}>
            {eventIndex > 0 && <Divider />}
            <View>
              {event.createdAt > previouslyReadAt && <UnreadDot />}
              <EventRow
                event={event}
                esim={esim}
                now={now}
                isNewestOfEsim={eventIndex === events.findIndex((item) => item.esim.id === esim.id)}
              />
            </View>
          </Fragment>
        ))}
      </View>
      <AppText role="heading" variant="section" style={styles.heading}>
        {t('notifications.alerts')}
      </AppText>
      <AlertSettings />
      <AppText role="heading" variant="section" style={styles.heading}>
        {t('notifications.about')}
      </AppText>
      <AboutCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  events: { gap: spacing.sm },
  heading: { paddingTop: spacing.sm },
});
