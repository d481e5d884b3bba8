import type { Purchase } from '@farhop/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import Row from '../common/Row';
import PurchaseSummary from '../purchase/PurchaseSummary';

type Props = { purchase: Purchase };

export default function ReceiptCard({ purchase: { payment, createdAt } }: Props): ReactElement {
  const { t, formatter } = useLocalizer();
  return (
    <View style={styles.receipt}>
      <Row isSpread>
        <AppText variant="label">
          {t('email.paidOn', { date: formatter.formatFullDate(payment.paidAt ?? createdAt) })}
        </AppText>
        {payment.state === 'refunding' && (
          <Chip tone="warning" icon="time-outline" label={t('manage.receipts.refunding')} />
        )}
        {payment.state === 'refunded' && (
          <Chip tone="success" icon="arrow-undo" label={t('manage.receipts.refunded')} />
        )}
      </Row>
      <PurchaseSummary selection={payment.quote} />
    </View>
  );
}

const styles = StyleSheet.create({ receipt: { gap: spacing.sm, paddingBottom: spacing.xs } });
