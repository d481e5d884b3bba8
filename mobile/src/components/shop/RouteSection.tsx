import { calculatePlanPrice, type Catalog, MAX_STOP_COUNT, type Plan } from '@farhop/core';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { updateCart } from '../../lib/cart';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import Row from '../common/Row';
import TextButton from '../common/TextButton';
import PoolRateNote from '../price/PoolRateNote';
import RouteList from '../route/RouteList';

type Props = Pick<ComponentProps<typeof RouteList>, 'onRemove' | 'scrollRef'> & {
  catalog: Catalog;
  plan: Plan;
  onAddCountry: () => void;
};

export default function RouteSection({
  catalog,
  plan,
  onAddCountry,
  ...listProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const stopCount = plan.stops.length;
  const isFull = stopCount >= MAX_STOP_COUNT;

  return (
    <>
      <View style={styles.header}>
        <Row isSpread>
          <Row style={styles.title}>
            <AppText role="heading" variant="title">
              {t('route.title')}
            </AppText>
            <Chip
              tone="accent"
              label={t('route.stopCount', { stopCount, limit: MAX_STOP_COUNT })}
            />
          </Row>
          <TextButton
            icon="add"
            label={t('route.addCountry')}
            isDisabled={isFull}
            onPress={onAddCountry}
          />
        </Row>
        {isFull && (
          <AppText variant="caption" color="mutedText" style={styles.limit}>
            {t('route.full')}
          </AppText>
        )}
      </View>
      <RouteList
        {...listProps}
        pricing={{
          catalog,
          plan,
          calculateTotalCents: (stops) => calculatePlanPrice({ ...plan, stops }).totalCents,
        }}
        onChange={(stops) => updateCart({ stops })}
      />
      <PoolRateNote stops={plan.stops} dataGb={plan.dataGb} currency={catalog.currency} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
  title: { flexShrink: 1, flexWrap: 'wrap' },
  limit: { marginBottom: spacing.sm },
});
