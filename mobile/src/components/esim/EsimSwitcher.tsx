import { type Esim, hasEsimEnded, sortEsimsByRelevance } from '@farhop/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { chooseEsim } from '../../lib/esims/linkedEsims';
import { spacing } from '../../theme';
import BottomSheet from '../common/BottomSheet';
import Icon from '../common/Icon';
import Row from '../common/Row';
import EsimTab from './EsimTab';
import PastTripRow from './PastTripRow';
import SwitcherPill from './SwitcherPill';

type Props = { esims: Esim[]; selectedEsimId: string; now: number };

export default function EsimSwitcher({ esims, selectedEsimId, now }: Props): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // A link, alert or widget can select an eSIM whose tab would be off screen, so that tab is first.
  const [initialEsimId] = useState(selectedEsimId);

  const sortedEsims = sortEsimsByRelevance(esims, now);
  const pastEsims = sortedEsims.filter((esim) => hasEsimEnded(esim, now));
  const currentEsims = sortedEsims.filter((esim) => !hasEsimEnded(esim, now));
  const tabEsims = [
    ...pastEsims.filter((esim) => esim.id === selectedEsimId),
    ...currentEsims.filter((esim) => esim.id === initialEsimId),
    ...currentEsims.filter((esim) => esim.id !== initialEsimId),
  ];

  function selectPastTrip(esimId: string): void {
    setIsSheetVisible(false);
    void chooseEsim(services, esimId);
  }

  return (
    <View>
      {/* A new key scrolls back to the start, where a selected past trip is. */}
      <ScrollView
        key={tabEsims[0]?.id}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.pills}
      >
        <Row role="tablist">
          {tabEsims.map((esim) => (
            <EsimTab
              key={esim.id}
              esim={esim}
              isSelected={esim.id === selectedEsimId}
              onPress={() => void chooseEsim(services, esim.id)}
            />
          ))}
        </Row>
        {pastEsims.length > 0 && (
          <SwitcherPill
            label={t('myEsim.pastTrips')}
            icon={<Icon name="time-outline" color="onHeader" />}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </ScrollView>
      <BottomSheet
        title={t('myEsim.pastTrips')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        {pastEsims.map((esim) => (
          <PastTripRow
            key={esim.id}
            esim={esim}
            now={now}
            onPress={() => selectPastTrip(esim.id)}
          />
        ))}
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
