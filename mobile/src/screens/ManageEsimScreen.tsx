import { findCancellationErrorCode } from '@farhop/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import BackButton from '../components/common/BackButton';
import InfoRow from '../components/common/InfoRow';
import Notice from '../components/common/Notice';
import Screen from '../components/common/Screen';
import BuyAgainRow from '../components/manage/BuyAgainRow';
import CancelSheet from '../components/manage/CancelSheet';
import MoveSheet from '../components/manage/MoveSheet';
import NicknameSheet from '../components/manage/NicknameSheet';
import OrderCard from '../components/manage/OrderCard';
import ReceiptsSheet from '../components/manage/ReceiptsSheet';
import RemoveSheet from '../components/manage/RemoveSheet';
import RowGroup from '../components/manage/RowGroup';
import ShareLinkSheet from '../components/manage/ShareLinkSheet';
import SheetRow from '../components/manage/SheetRow';
import SignOutSheet from '../components/manage/SignOutSheet';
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
      <View>
        {!isCancelled && (
          <InfoRow
            icon="qr-code-outline"
            title={t('delivery.qrCode')}
            subtitle={esim.isProfileInstalled ? t('delivery.alreadyInstalled') : t('status.ready')}
            onPress={() => navigation.navigate('Delivery', { esimId })}
          />
        )}
        <SheetRow
          icon="receipt-outline"
          title={t('manage.receipts.title')}
          subtitle={t('manage.receipts.subtitle')}
          esim={esim}
          sheet={ReceiptsSheet}
        />
        <SheetRow
          icon="pricetag-outline"
          title={t('manage.nickname.title')}
          subtitle={nickname ?? t('manage.nickname.subtitle')}
          esim={esim}
          sheet={NicknameSheet}
        />
      </View>
      <RowGroup title={t('manage.together')}>
        {isBuyer && !isCancelled && (
          <SheetRow
            icon="share-outline"
            title={t('manage.share.title')}
            subtitle={t('manage.share.subtitle')}
            esim={esim}
            sheet={ShareLinkSheet}
          />
        )}
        <BuyAgainRow esim={esim} />
      </RowGroup>
      {isBuyer && (
        <RowGroup title={t('manage.phones')}>
          {!isCancelled && (
            <SheetRow
              icon="swap-horizontal"
              title={t('manage.move.title')}
              subtitle={t('manage.move.subtitle')}
              esim={esim}
              sheet={MoveSheet}
            />
          )}
          <SheetRow
            icon="log-out-outline"
            title={t('manage.signOut.title')}
            subtitle={t('manage.signOut.subtitle')}
            esim={esim}
            sheet={SignOutSheet}
          />
        </RowGroup>
      )}
      <RowGroup>
        {isBuyer && (
          <SheetRow
            icon="arrow-undo-outline"
            title={t('manage.cancel.title')}
            subtitle={isCancelled ? t('status.cancelled') : cancellationTerms}
            esim={esim}
            sheet={CancelSheet}
          />
        )}
        <SheetRow
          icon="trash-outline"
          title={t('manage.remove.title')}
          subtitle={t('manage.remove.subtitle')}
          esim={esim}
          sheet={RemoveSheet}
        />
      </RowGroup>
    </Screen>
  );
}
