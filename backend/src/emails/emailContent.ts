import {
  calculateRemainingMb,
  type Esim,
  formatNotification,
  type Localizer,
  parseActivationCode,
  type PaymentReason,
  type Purchase,
} from '@farhop/core';

import type { EmailRequest } from '../db/emailCollections';
import { buildReceipt, type Receipt, type Row } from './buildReceipt';

type EsimEmailKind = Exclude<EmailRequest['kind'], 'refund'>;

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

function buildText(
  localizer: Localizer,
  kind: EsimEmailKind,
  esim: Esim,
): { title: string; body: string } {
  const { t, formatter } = localizer;
  const remainingMb = calculateRemainingMb(esim);
  if (kind === 'data10' && remainingMb === 0)
    return formatNotification(localizer, 'depleted', esim);
  return {
    title: t(`email.${kind}.title`, { amount: formatter.formatGb(remainingMb) }),
    body: t(`email.${kind}.body`),
  };
}

export function buildEsimContent(
  localizer: Localizer,
  kind: EsimEmailKind,
  esim: Esim,
  purchase: Purchase,
): EmailContent {
  const { title, body } = buildText(localizer, kind, esim);
  const hasInstallation = kind === 'order' || kind === 'profileReplaced';
  const hasReceipt = kind === 'order' || kind === 'topUpReceipt';
  return {
    localizer,
    title,
    routeTitle: localizer.formatter.formatRouteTitle(esim.stops),
    paragraphs: [body],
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
