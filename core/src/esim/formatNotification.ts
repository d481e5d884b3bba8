import type { Localizer } from '../i18n/localizer';
import type { Esim } from '../schemas/esim';
import type { NotificationKind } from '../schemas/notification';

export type NotificationText = { title: string; body: string };

/** The text holds no balance, so it stays correct in the bell list and in a scheduled alert. */
export function formatNotification(
  { t, formatter }: Localizer,
  kind: NotificationKind,
  esim: Pick<Esim, 'stops'>,
): NotificationText {
  const route = formatter.formatRouteTitle(esim.stops);
  const bodyKeys = {
    live: 'alerts.body.daysStarted',
    data20: 'alerts.body.addData',
    data10: 'alerts.body.addData',
    depleted: 'alerts.body.addData',
    lastDay: 'alerts.body.addDays',
  } as const;
  return { title: t(`alerts.title.${kind}`), body: t(bodyKeys[kind], { route }) };
}
