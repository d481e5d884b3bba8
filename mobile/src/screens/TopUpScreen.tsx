import { findTopUpUnavailableCode } from '@farhop/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import TopUpForm from '../components/topUp/TopUpForm';
import TopUpUnavailable from '../components/topUp/TopUpUnavailable';
import { useLinkedEsim } from '../hooks/useLinkedEsims';
import { useNow } from '../hooks/useNow';
import type { ScreenProps } from '../navigation/routes';

export default function TopUpScreen({
  navigation,
  route,
}: ScreenProps<'TopUp'>): ReactElement | null {
  const { esimId, ...formProps } = route.params;
  const { t } = useTranslation();
  const now = useNow();
  const esim = useLinkedEsim(esimId)?.snapshot?.esim;
  // The eSIM was unlinked, and the navigator is about to leave this screen.
  if (!esim) return null;

  const close = (): void => navigation.goBack();
  const errorCode = findTopUpUnavailableCode(esim, now);
  if (errorCode)
    return <TopUpUnavailable esim={esim} reason={t(`failures.${errorCode}`)} onClose={close} />;
  // A tapped alert can replace `esimId` while this screen is open.
  return <TopUpForm key={esimId} {...formProps} esim={esim} now={now} onClose={close} />;
}
