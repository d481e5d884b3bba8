import type { ReactElement } from 'react';

import type { CartConflict } from '../../hooks/useBuyAgain';
import { useLocalizer } from '../../hooks/useLocalizer';
import { cart } from '../../lib/cart';
import AppText from '../common/AppText';
import BottomSheet from '../common/BottomSheet';
import Button from '../common/Button';

type Props = CartConflict;

export default function ReplaceCartSheet({ onReplace, onClose }: Props): ReactElement {
  const { t, formatter } = useLocalizer();
  const stops = cart.useStore((state) => state.stops);
  const countries = formatter.formatList(
    stops.map((stop) => formatter.formatCountry(stop.countryCode)),
  );

  return (
    <BottomSheet title={t('manage.replaceCart.title')} isVisible onClose={onClose}>
      <AppText color="mutedText">{t('manage.replaceCart.message', { countries })}</AppText>
      <Button label={t('manage.replaceCart.confirm')} onPress={onReplace} />
      <Button variant="secondary" label={t('manage.replaceCart.keep')} onPress={onClose} />
    </BottomSheet>
  );
}
