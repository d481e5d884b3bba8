import { calculatePricePerGbCents, type Esim, repriceStops } from '@farhop/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCatalog } from '../../hooks/useCatalog';
import type { TopUpDraft } from '../../hooks/useTopUpDraft';
import { describeFailure } from '../../lib/failures';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Notice from '../common/Notice';
import Row from '../common/Row';
import TextButton from '../common/TextButton';
import PoolRateNote from '../price/PoolRateNote';
import RouteList from '../route/RouteList';
import CountrySearch from '../search/CountrySearch';
import LimitNote from './LimitNote';

type Props = { esim: Esim; draft: TopUpDraft; onRemove: (countryCode: string) => void };

export default function AddedCountries({ esim, draft, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const { catalog, error, refetch } = useCatalog();
  const [isSearching, setIsSearching] = useState(false);
  const { addedPlan, limits, calculatePrice, updateChoice, appendCountries } = draft;

  const soldStops = catalog ? repriceStops(catalog, esim.stops) : esim.stops;
  const allStops = [...soldStops, ...addedPlan.stops];
  const isFull = addedPlan.stops.length >= limits.maxAddStopCount;
  const raisesPoolRate = calculatePricePerGbCents(allStops) > calculatePricePerGbCents(soldStops);

  return (
    <>
      <Row isSpread style={styles.header}>
        <AppText role="heading" variant="subtitle">
          {t('topUp.country')}
        </AppText>
        <TextButton
          icon="add"
          label={t('route.addCountry')}
          isDisabled={isFull || !catalog}
          onPress={() => setIsSearching(true)}
        />
      </Row>
      {isFull && <LimitNote errorCode="stopLimitExceeded" />}
      {!catalog && error && (
        <Notice
          title={t('shop.catalogFailed')}
          message={describeFailure(t, error)}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      {catalog && addedPlan.stops.length > 0 && (
        <RouteList
          pricing={{
            catalog,
            plan: addedPlan,
            calculateTotalCents: (stops) => calculatePrice(stops).totalCents,
          }}
          onChange={(addStops) => updateChoice({ addStops })}
          onRemove={onRemove}
        />
      )}
      {raisesPoolRate && (
        <PoolRateNote stops={allStops} dataGb={addedPlan.dataGb} currency={esim.currency} />
      )}
      {catalog && isSearching && (
        <CountrySearch
          catalog={catalog}
          routeCountryCodes={allStops.map((stop) => stop.countryCode)}
          onAdd={appendCountries}
          onClose={() => setIsSearching(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { marginTop: -spacing.xs, marginBottom: -spacing.sm } });
