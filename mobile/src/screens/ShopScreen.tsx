import { addCountries, type StopSelection } from '@farhop/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import BackButton from '../components/common/BackButton';
import HeaderButton from '../components/common/HeaderButton';
import Notice from '../components/common/Notice';
import Screen from '../components/common/Screen';
import LocaleRow from '../components/locale/LocaleRow';
import BellButton from '../components/notifications/BellButton';
import PendingPurchaseNotice from '../components/purchase/PendingPurchaseNotice';
import RouteChangeNotice from '../components/route/RouteChangeNotice';
import UndoBar from '../components/route/UndoBar';
import CountrySearch from '../components/search/CountrySearch';
import SearchButton from '../components/search/SearchButton';
import CatalogStatus from '../components/shop/CatalogStatus';
import RouteSection from '../components/shop/RouteSection';
import ShopBenefits from '../components/shop/ShopBenefits';
import ShopFooter from '../components/shop/ShopFooter';
import ShopHero from '../components/shop/ShopHero';
import SuggestedCountries from '../components/shop/SuggestedCountries';
import { useCart } from '../hooks/useCart';
import { useCatalog } from '../hooks/useCatalog';
import { useIsOnline } from '../hooks/useIsOnline';
import { useStopRemoval } from '../hooks/useStopRemoval';
import { updateCart } from '../lib/cart';
import type { ScreenProps } from '../navigation/routes';
import { useMyEsimUnderShop } from '../navigation/useMyEsimUnderShop';

/** Shares of the window's height, so that a small phone keeps room for the sheet. */
const HERO_HEIGHT_RATIOS = { empty: 0.255, route: 0.15 };

function saveStops(stops: StopSelection[]): void {
  updateCart({ stops });
}

export default function ShopScreen({ navigation, route }: ScreenProps<'Shop'>): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const isOnline = useIsOnline();
  const catalogState = useCatalog();
  const { catalog } = catalogState;
  const { cart, stops, routeChanges } = useCart(catalog);
  const { removeCountry, undo } = useStopRemoval(cart.stops, saveStops);
  const [isSearching, setIsSearching] = useState(false);

  const plan = { ...cart, stops };
  const countryCodes = cart.stops.map((stop) => stop.countryCode);
  const hasRoute = countryCodes.length > 0;
  const isHome = navigation.getState().routes[0]?.key === route.key;
  useMyEsimUnderShop(isHome);

  function handleAdd(addedCodes: string[]): void {
    if (catalog) saveStops(addCountries(cart, catalog, addedCodes));
  }

  function handleContinue(): void {
    saveStops(cart.stops);
    navigation.navigate('Plan');
  }

  const localeButton = (
    <HeaderButton
      icon="globe-outline"
      label={t('locale.title')}
      onPress={() => navigation.navigate('LocalePicker')}
    />
  );
  const priceFooter = catalog && hasRoute && (
    <ShopFooter plan={plan} currency={catalog.currency} onContinue={handleContinue} />
  );

  return (
    <Screen
      startButton={isHome ? localeButton : <BackButton />}
      endButton={<BellButton />}
      map={{ countryCodes }}
      hero={!hasRoute && <ShopHero />}
      heroHeight={Math.round(height * HERO_HEIGHT_RATIOS[hasRoute ? 'route' : 'empty'])}
      scrollRef={scrollRef}
      footer={
        (undo ?? priceFooter) && (
          <>
            {undo && <UndoBar {...undo} />}
            {priceFooter}
          </>
        )
      }
    >
      <PendingPurchaseNotice />
      <RouteChangeNotice changes={routeChanges} onDismiss={() => saveStops(cart.stops)} />
      {!catalog && <CatalogStatus catalogState={catalogState} />}
      {catalog && (
        <>
          {!isOnline && (
            <Notice
              tone="warning"
              icon="cloud-offline-outline"
              title={t('app.connectToGetPrice')}
            />
          )}
          <SearchButton
            label={
              hasRoute
                ? t('search.placeholder')
                : t('search.countries', { count: catalog.countries.length })
            }
            onPress={() => setIsSearching(true)}
          />
          {hasRoute ? (
            <RouteSection
              catalog={catalog}
              plan={plan}
              scrollRef={scrollRef}
              onAddCountry={() => setIsSearching(true)}
              onRemove={removeCountry}
            />
          ) : (
            <SuggestedCountries
              catalog={catalog}
              onSelect={(countryCode) => handleAdd([countryCode])}
            />
          )}
          {isSearching && (
            <CountrySearch
              catalog={catalog}
              routeCountryCodes={countryCodes}
              onAdd={handleAdd}
              onClose={() => setIsSearching(false)}
            />
          )}
        </>
      )}
      <View>
        {!hasRoute && <ShopBenefits />}
        {/* The back button has replaced `localeButton`. */}
        {!isHome && <LocaleRow />}
      </View>
    </Screen>
  );
}
