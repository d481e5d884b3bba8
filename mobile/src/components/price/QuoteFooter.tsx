import type { PricedSelection } from '@farhop/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import type { QuoteState } from '../../hooks/useQuote';
import { describeFailure } from '../../lib/failures';
import { spacing } from '../../theme';
import Button from '../common/Button';
import FieldError from '../common/FieldError';
import PriceFooter from './PriceFooter';
import PriceSheet from './PriceSheet';

type Props = {
  /** The locally calculated price, shown until the quote arrives. */
  preview: PricedSelection;
  quoteState: QuoteState;
  /** The main button, shown unless the quote has failed. */
  children: ReactElement;
};

export default function QuoteFooter({ preview, quoteState, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isOnline = useIsOnline();
  const { quote, error, refetch } = quoteState;
  const selection = quote ?? preview;
  const hasFailed = !isOnline || error !== null;

  function renderButton(): ReactElement {
    if (!isOnline)
      return <Button label={t('app.connectToGetPrice')} isDisabled onPress={refetch} />;
    return error ? (
      <Button variant="secondary" label={t('common.retry')} onPress={refetch} />
    ) : (
      children
    );
  }

  return (
    <View style={styles.container}>
      {isOnline && error && <FieldError message={describeFailure(t, error)} />}
      <PriceFooter
        caption={hasFailed ? t('price.estimate') : t('common.total')}
        totalCents={selection.price.totalCents}
        currency={selection.currency}
        isPending={!quote || hasFailed}
        onShowDetails={() => setIsSheetVisible(true)}
      >
        {renderButton()}
      </PriceFooter>
      {isSheetVisible && (
        <PriceSheet selection={selection} onClose={() => setIsSheetVisible(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
