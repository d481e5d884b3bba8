import type { Purchase } from '@farhop/core';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useLocalizer } from '../../hooks/useLocalizer';
import { isPaid } from '../../lib/payments/paymentStatus';
import { spacing, useColors } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Row from '../common/Row';

type Props = { purchase: Purchase };

export default function PaymentSteps({ purchase: { kind, payment } }: Props): ReactElement {
  const { t, formatter } = useLocalizer();
  const colors = useColors();
  const amount = formatter.formatMoney(payment.quote.price.totalCents, payment.quote.currency);
  const currentIndex = isPaid(payment.state) ? 1 : 0;
  const labels = [
    isPaid(payment.state) ? t('payment.paidStep', { amount }) : t('payment.payingStep', { amount }),
    t(`payment.${kind}.preparingStep`),
    t(`payment.${kind}.readyStep`),
  ];

  return (
    <Card variant="filled">
      {labels.map((label, index) => (
        <Row
          key={label}
          accessible
          aria-busy={index === currentIndex}
          aria-disabled={index > currentIndex}
          gap="md"
          style={styles.step}
        >
          <View style={styles.marker}>
            {index < currentIndex && <Icon name="checkmark-circle" size={24} color="success" />}
            {index === currentIndex && <ActivityIndicator aria-hidden color={colors.accent} />}
            {index > currentIndex && <Icon name="ellipse-outline" size={24} color="mutedText" />}
          </View>
          <AppText variant="label" color={index > currentIndex ? 'mutedText' : 'text'}>
            {label}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { paddingVertical: spacing.sm },
  marker: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center' },
});
