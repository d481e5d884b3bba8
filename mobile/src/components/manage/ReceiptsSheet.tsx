import type { Esim } from '@farhop/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useReceipts } from '../../hooks/useReceipts';
import { describeFailure } from '../../lib/failures';
import { radii, spacing, typography } from '../../theme';
import AppText from '../common/AppText';
import BottomSheet from '../common/BottomSheet';
import Notice from '../common/Notice';
import Skeleton from '../common/Skeleton';
import SellerDetails from '../purchase/SellerDetails';
import NeedsConnectionNotice from './NeedsConnectionNotice';
import ReceiptCard from './ReceiptCard';

const SUMMARY_HEIGHT = 212;

type Props = { esim: Esim; onClose: () => void };

export default function ReceiptsSheet({ esim, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { data: receipts, error, isPaused, refetch } = useReceipts(esim);

  function renderReceipts(): ReactNode {
    if (receipts)
      return receipts.map((purchase) => <ReceiptCard key={purchase.id} purchase={purchase} />);
    if (isPaused) return <NeedsConnectionNotice />;
    if (error) {
      return (
        <Notice
          title={t('manage.receipts.failed')}
          message={describeFailure(t, error)}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      );
    }
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
        <Skeleton height={typography.label.lineHeight} width="45%" />
        <Skeleton height={SUMMARY_HEIGHT} borderRadius={radii.card} />
      </View>
    );
  }

  return (
    <BottomSheet title={t('manage.receipts.title')} isVisible onClose={onClose}>
      <AppText color="mutedText">
        {t('common.orderNumber', { orderNumber: esim.orderNumber })}
      </AppText>
      {renderReceipts()}
      <SellerDetails />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.sm, paddingBottom: spacing.xs } });
