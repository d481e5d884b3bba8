import {
  type Device,
  type Esim,
  formatNotification,
  hasEsimEnded,
  HOUR_MS,
  loadLocalizer,
  MINUTE_MS,
  type NotificationEvent,
} from '@farhop/core';

import type { Dependencies } from '../../dependencies';
import type { PushMessage } from '../../integrations/push/pushSender';
import { enqueueEmail } from '../emails/enqueueEmail';
import { readEsim } from './readEsim';

const RETRY_DELAY_MS = 2 * MINUTE_MS;
const MAX_ALERT_AGE_MS = 6 * HOUR_MS;

type HolderDevice = Device & { isBuyer: boolean };

async function readHolderDevices({ db }: Dependencies, esimId: string): Promise<HolderDevice[]> {
  const grants = await db.grants.where('esimIds', 'array-contains', esimId).get();
  const devices = await Promise.all(
    grants.docs.map(async (grant) => {
      const device = (await db.devices.doc(grant.id).get()).data();
      return device ? [{ ...device, isBuyer: grant.data().buyerEsimIds.includes(esimId) }] : [];
    }),
  );
  return devices.flat();
}

async function buildRecipients(
  devices: Device[],
  { kind }: NotificationEvent,
  esim: Esim,
): Promise<PushMessage['recipients']> {
  const recipients: PushMessage['recipients'] = [];
  for (const { pushEnabled, pushToken, platform, locale } of devices) {
    if (!pushEnabled || pushToken === null) continue;
    const text = formatNotification(await loadLocalizer(locale), kind, esim);
    recipients.push({ pushToken, platform, ...text });
  }
  return recipients;
}

/** A phone that the buyer no longer uses keeps its last setting, so one phone cannot decide. */
function hasBuyerOptedOut(devices: HolderDevice[]): boolean {
  const buyerDevices = devices.filter(({ isBuyer }) => isBuyer);
  return buyerDevices.length > 0 && buyerDevices.every(({ pushEnabled }) => !pushEnabled);
}

/** An alert is obsolete once a top-up has re-armed its threshold. */
function isAlertObsolete(event: NotificationEvent, esim: Esim, now: number): boolean {
  return (
    !esim.thresholds[event.kind].hasFired ||
    hasEsimEnded(esim, now) ||
    now - event.createdAt > MAX_ALERT_AGE_MS
  );
}

/** Enqueues the `data10` e-mail and calls the `PushSender`. If this throws, the alert stays pending. */
export async function deliverAlert(
  dependencies: Dependencies,
  event: NotificationEvent,
): Promise<void> {
  const { db, pushSender, getNow } = dependencies;
  const { id: eventId, esimId, kind } = event;
  const pendingAlertReference = db.pendingAlerts.doc(eventId);
  const [esim, devices] = await Promise.all([
    readEsim(dependencies, esimId),
    readHolderDevices(dependencies, esimId),
  ]);
  if (isAlertObsolete(event, esim, getNow())) {
    await pendingAlertReference.delete();
    return;
  }

  // Committed before the push, so that a gateway outage does not delay the e-mail.
  const batch = db.firestore.batch();
  if (kind === 'data10' && !hasBuyerOptedOut(devices)) {
    enqueueEmail(dependencies, batch, { id: eventId, orderId: esim.orderId, kind });
  }
  batch.set(pendingAlertReference, { event, nextAttemptAt: getNow() + RETRY_DELAY_MS });
  await batch.commit();

  if (event.shouldAlert && pushSender !== null) {
    const recipients = await buildRecipients(devices, event, esim);
    if (recipients.length > 0) await pushSender.sendPush({ eventId, esimId, kind, recipients });
  }
  await pendingAlertReference.delete();
}
