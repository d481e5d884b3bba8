import { findCancellationErrorCode } from '@farhop/core';
import type { ReactElement } from 'react';

import BackButton from '../components/common/BackButton';
import InfoRow from '../components/common/InfoRow';
import Notice from '../components/common/Notice';
import Screen from '../components/common/Screen';
import BuyAgainRow from '../components/manage/BuyAgainRow';
import OrderCard from '../components/manage/OrderCard';
import RowGroup from '../components/manage/RowGroup';
import SheetRow from '../components/manage/SheetRow';
import { useEsimNickname } from '../hooks/useEsimNickname';
import { useLinkedEsim } from '../hooks/useLinkedEsims';
import { useLocalizer } from '../hooks/useLocalizer';
import { useNow } from '../hooks/useNow';
import type { ScreenProps } from '../navigation/routes';

export default function ManageEsimScreen({
  navigation,
  route,
}: ScreenProps<'ManageEsim'>): ReactElement | null {
  const { esimId } = route.params;
  const { t, formatter } = useLocalizer();
  const now = useNow();
  const nickname = useEsimNickname(esimId);
  const linkedEsim = useLinkedEsim(esimId);
  const esim = linkedEsim?.snapshot?.esim;
  // The eSIM was unlinked, and the navigator is about to leave this screen.
  if (!esim) return null;

  const isBuyer = linkedEsim.accessLevel === 'buyer';
  const isCancelled = esim.cancelledAt !== null;
  const cancellationTerms = findCancellationErrorCode(esim, now)
    ? t('manage.unavailable')
    : t('manage.cancel.subtitle', { date: formatter.formatDate(esim.cancellationDeadlineAt) });

  return (
    <Screen title={t('manage.title')} startButton={<BackButton />}>
      {!isBuyer && (
        <Notice
          tone="neutral"
          icon="people"
          title={t('manage.companion.title')}
          message={t('manage.companion.message')}
        />
      )}
      <OrderCard esim={esim} now={now} />
      <RowGroup>
        {!isCancelled && (
          <InfoRow
            icon="qr-code-outline"
            title={t('delivery.qrCode')}
            subtitle={esim.isProfileInstalled ? t('delivery.alreadyInstalled') : t('status.ready')}
            onPress={() => navigation.navigate('Delivery', { esimId })}
          />
        )}
        <SheetRow sheetName="receipts" esim={esim} />
        <SheetRow sheetName="nickname" esim={esim} subtitle={nickname} />
      </RowGroup>
      <RowGroup title={t('manage.together')}>
        {isBuyer && !isCancelled && <SheetRow sheetName="share" esim={esim} />}
        <BuyAgainRow esim={esim} />
      </RowGroup>
      {isBuyer && (
        <RowGroup title={t('manage.phones')}>
          {!isCancelled && <SheetRow sheetName="move" esim={esim} />}
          <SheetRow sheetName="signOut" esim={esim} />
        </RowGroup>
      )}
      <RowGroup>
        {isBuyer && (
          <SheetRow
            sheetName="cancel"
            esim={esim}
            subtitle={isCancelled ? t('status.cancelled') : cancellationTerms}
          />
        )}
        <SheetRow sheetName="remove" esim={esim} />
      </RowGroup>
    </Screen>
  );
}
