import {
  calculateRemainingMb,
  type Esim,
  type Localizer,
  parseActivationCode,
  type PaymentReason,
  type Purchase,
} from '@farhop/core';

import type { EmailRequest } from '../db/emailCollections';
import { buildReceipt, type Receipt, type Row } from './buildReceipt';

export type Installation = { qrPayload: string; codes: Row[] };

/** What an e-mail says, independent of its text and HTML parts. */
export type EmailContent = {
  localizer: Localizer;
  title: string;
  /** Null for a refund, whose receipt names the purchase. */
  routeTitle: string | null;
  paragraphs: string[];
  orderNumber: string;
  installation: Installation | null;
  receipt: Receipt | null;
};

const UNDELIVERED_REASONS: (PaymentReason | null)[] = ['confirmationTimeout', 'fulfillmentTimeout'];

function buildInstallation({ t }: Localizer, { qrPayload, activationCode }: Esim): Installation {
  const codes = [
    { label: t('common.smdpAddress'), value: parseActivationCode(qrPayload).smdpAddress },
    { label: t('common.activationCode'), value: activationCode },
  ];
  return { qrPayload, codes };
}

export function buildEsimContent(
  localizer: Localizer,
  kind: Exclude<EmailRequest['kind'], 'refund'>,
  esim: Esim,
  purchase: Purchase,
): EmailContent {
  const { t, formatter } = localizer;
  const hasInstallation = kind === 'order' || kind === 'profileReplaced';
  const hasReceipt = kind === 'order' || kind === 'topUpReceipt';
  return {
    localizer,
    title: t(`email.${kind}.title`, { amount: formatter.formatGb(calculateRemainingMb(esim)) }),
    routeTitle: formatter.formatRouteTitle(esim.stops),
    paragraphs: [t(`email.${kind}.body`)],
    orderNumber: esim.orderNumber,
    installation: hasInstallation ? buildInstallation(localizer, esim) : null,
    receipt: hasReceipt ? buildReceipt(localizer, purchase) : null,
  };
}

export function buildRefundContent(
  localizer: Localizer,
  purchase: Purchase,
  orderNumber: string,
): EmailContent {
  const { t } = localizer;
  const receipt = buildReceipt(localizer, purchase);
  const isUndelivered = UNDELIVERED_REASONS.includes(purchase.payment.reason);
  return {
    localizer,
    title: t('email.refund.title', { amount: receipt.total.value }),
    routeTitle: null,
    paragraphs: [
      isUndelivered ? t('email.refund.notDelivered') : t('email.refund.cancelled'),
      t('email.refund.timing'),
    ],
    orderNumber,
    installation: null,
    receipt,
  };
}
