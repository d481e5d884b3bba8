/** @jsxImportSource preact */
import { buildInstallUrl, loadLocalizer, type PaymentState } from '@farhop/core';
import { renderToString } from 'preact-render-to-string';

import type { Dependencies } from '../../dependencies';
import { findAccessTokenRecord } from '../../services/access/accessTokens';
import { renderQrCode } from '../renderQrCode';
import EsimDetails from './EsimDetails';
import type { LinkResponse } from './linkContract';

const UNDELIVERABLE_STATES: PaymentState[] = ['declined', 'voided', 'refunding', 'refunded'];

function findInstallUrl(userAgent: string, qrPayload: string): string | null {
  if (/iPhone|iPad/.test(userAgent)) return buildInstallUrl('ios', qrPayload);
  return userAgent.includes('Android') ? buildInstallUrl('android', qrPayload) : null;
}

export async function resolveLink(
  dependencies: Dependencies,
  { accessToken, userAgent }: { accessToken: string; userAgent: string },
): Promise<LinkResponse> {
  const { db, settings, getNow } = dependencies;
  const record = await findAccessTokenRecord(dependencies, accessToken);
  if (!record) return { status: 'invalid' };

  const esim = (await db.esims.doc(record.esimId).get()).data();
  if (!esim) {
    const order = (await db.orders.doc(record.orderId).get()).data();
    if (!order) return { status: 'invalid' };
    return {
      status: UNDELIVERABLE_STATES.includes(order.payment.state) ? 'cancelled' : 'preparing',
    };
  }
  if (esim.cancelledAt !== null) return { status: 'cancelled' };

  const localizer = await loadLocalizer(esim.locale);
  const qrCode = renderQrCode(esim.qrPayload);
  const html = renderToString(
    <EsimDetails
      localizer={localizer}
      esim={esim}
      now={getNow()}
      appUrl={`${settings.appUrlPrefix}esim#${accessToken}`}
      qrCodeUrl={`data:image/png;base64,${qrCode.toString('base64')}`}
      installUrl={findInstallUrl(userAgent, esim.qrPayload)}
    />,
  );
  return { status: 'found', html };
}
