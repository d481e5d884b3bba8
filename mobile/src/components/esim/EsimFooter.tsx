import { type Esim, getEsimStatus } from '@farhop/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBuyAgain } from '../../hooks/useBuyAgain';
import Button from '../common/Button';
import TextButton from '../common/TextButton';
import ReplaceCartSheet from '../manage/ReplaceCartSheet';

type Props = { esim: Esim; now: number; isOffline: boolean };

/** The next step for the eSIM's status. */
export default function EsimFooter({ esim, now, isOffline }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { buyAgain, cartConflict } = useBuyAgain(esim);
  const esimId = esim.id;
  const status = getEsimStatus(esim, now);
  const topUpProps = {
    label: isOffline ? t('myEsim.connectToTopUp') : t('topUp.title'),
    isDisabled: isOffline,
    onPress: () => navigation.navigate('TopUp', { esimId }),
  };

  if (status === 'cancelled')
    return <Button label={t('common.goToShop')} onPress={() => navigation.navigate('Shop')} />;
  // A replacement profile needs installing too, whatever the status.
  if (status !== 'expired' && esim.isProfileInstalled) return <Button {...topUpProps} />;

  return (
    <>
      {status === 'expired' ? (
        <Button label={t('manage.buyAgain')} onPress={buyAgain} />
      ) : (
        <Button
          label={t('myEsim.install')}
          onPress={() => navigation.navigate('Delivery', { esimId })}
        />
      )}
      <TextButton {...topUpProps} />
      {cartConflict && <ReplaceCartSheet {...cartConflict} />}
    </>
  );
}
