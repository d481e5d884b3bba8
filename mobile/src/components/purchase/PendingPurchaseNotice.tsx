import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { pendingPurchases } from '../../lib/payments/pendingPurchases';
import Card from '../common/Card';
import InfoRow from '../common/InfoRow';

/** Leads back to a purchase that the traveller left before its outcome was known. */
export default function PendingPurchaseNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const purchase = pendingPurchases.useStore((state) => state.purchases.at(-1));
  if (!purchase) return null;

  return (
    <Card variant="filled">
      <InfoRow
        icon="time-outline"
        tone="warning"
        title={t(`payment.${purchase.kind}.inProgress`)}
        subtitle={t('payment.seeStatus')}
        onPress={() => navigation.navigate('Payment', { purchase })}
      />
    </Card>
  );
}
