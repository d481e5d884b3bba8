import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { QuoteState } from '../../hooks/useQuote';
import { describeFailure } from '../../lib/failures';
import { spacing } from '../../theme';
import Card from '../common/Card';
import Notice from '../common/Notice';
import Skeleton from '../common/Skeleton';
import PurchaseSummary from '../purchase/PurchaseSummary';

export default function QuoteSummary({
  quote,
  isOffline,
  error,
  refetch,
}: QuoteState): ReactElement {
  const { t } = useTranslation();

  if (error || (isOffline && !quote)) {
    return (
      <Notice
        title={t('checkout.noPrice')}
        message={error ? describeFailure(t, error) : t('failures.connection')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (quote) return <PurchaseSummary selection={quote} />;

  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <Skeleton height={22} width="50%" />
      <Skeleton height={18} width="70%" />
      <Skeleton height={70} />
      <Skeleton height={30} />
    </Card>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
