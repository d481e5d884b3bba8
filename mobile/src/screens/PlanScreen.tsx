import { MAX_DATA_GB, MAX_DAYS, MIN_DATA_GB, MIN_DAYS } from '@farhop/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import BackButton from '../components/common/BackButton';
import Button from '../components/common/Button';
import InfoRow from '../components/common/InfoRow';
import Screen from '../components/common/Screen';
import TextButton from '../components/common/TextButton';
import AmountCard from '../components/plan/AmountCard';
import { createDraggedAmount } from '../components/plan/draggedAmount';
import EstimateSheet from '../components/plan/EstimateSheet';
import PlanFooter from '../components/plan/PlanFooter';
import RouteChangeNotice from '../components/route/RouteChangeNotice';
import { useCart } from '../hooks/useCart';
import { useCatalog } from '../hooks/useCatalog';
import { updateCart } from '../lib/cart';
import type { ScreenProps } from '../navigation/routes';
import { spacing } from '../theme';

const DATA_GB_PRESETS = [3, 5, 10, 20, 50];
const DAYS_PRESETS = [7, 14, 21, 30, 60];

export default function PlanScreen({ navigation }: ScreenProps<'Plan'>): ReactElement {
  const { t } = useTranslation();
  const { catalog } = useCatalog();
  const { cart, stops, routeChanges } = useCart(catalog);
  const [draggedGb] = useState(createDraggedAmount);
  const [isEstimating, setIsEstimating] = useState(false);

  function acceptRouteChanges(): void {
    updateCart({ stops: cart.stops });
  }

  function handleContinue(): void {
    Keyboard.dismiss();
    acceptRouteChanges();
    navigation.navigate('Checkout');
  }

  function openEstimate(): void {
    Keyboard.dismiss();
    setIsEstimating(true);
  }

  return (
    <Screen
      title={t('plan.title')}
      startButton={<BackButton />}
      step={2}
      footer={
        catalog && stops.length > 0 ? (
          <PlanFooter
            cart={cart}
            stops={stops}
            currency={catalog.currency}
            draggedGb={draggedGb}
            onContinue={handleContinue}
          />
        ) : (
          <Button label={t('common.goToShop')} onPress={() => navigation.popTo('Shop')} />
        )
      }
    >
      <RouteChangeNotice changes={routeChanges} onDismiss={acceptRouteChanges} />
      <AmountCard
        title={t('plan.data')}
        accessory={
          <TextButton
            label={t('estimate.title')}
            onPress={openEstimate}
            style={styles.helpButton}
          />
        }
        value={cart.dataGb}
        min={MIN_DATA_GB}
        max={MAX_DATA_GB}
        unit={t('common.gbUnit')}
        presets={DATA_GB_PRESETS}
        draggedAmount={draggedGb}
        onChange={(dataGb) => updateCart({ dataGb })}
      />
      <AmountCard
        title={t('plan.days')}
        value={cart.days}
        min={MIN_DAYS}
        max={MAX_DAYS}
        unit={t('plan.daysUnit', { count: cart.days })}
        presets={DAYS_PRESETS}
        onChange={(days) => updateCart({ days })}
      />
      <View>
        <InfoRow icon="wifi" title={t('plan.hotspot')} subtitle={t('plan.hotspotDetail')} />
        <InfoRow
          icon="chatbubble-ellipses-outline"
          title={t('plan.dataOnly')}
          subtitle={t('plan.dataOnlyDetail')}
        />
      </View>
      <EstimateSheet
        days={cart.days}
        isVisible={isEstimating}
        onChangeDays={(days) => updateCart({ days })}
        onChoose={(dataGb) => updateCart({ dataGb })}
        onClose={() => setIsEstimating(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Keeps the touch target without making the title's row taller.
  helpButton: { marginVertical: -spacing.md, paddingVertical: spacing.md },
});
