import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../components/common/Button';
import CloseButton from '../components/common/CloseButton';
import Screen from '../components/common/Screen';
import StatusMessage from '../components/common/StatusMessage';
import EsimSkeleton from '../components/esim/EsimSkeleton';
import { useServices } from '../context/ServicesContext';
import { openOrderLink, type OrderLinkResult } from '../lib/esims/openOrderLink';
import { describeFailure } from '../lib/failures';
import { createHomeState, type StackState } from '../navigation/homeState';
import type { ScreenProps } from '../navigation/routes';

function createResultState(result: OrderLinkResult): StackState {
  switch (result.kind) {
    case 'linked':
      return createHomeState();
    case 'refused':
      return createHomeState({ name: 'InvalidLink' });
    case 'undelivered':
      return createHomeState({ name: 'Payment', params: { purchase: result.purchase } });
  }
}

export default function OrderLinkScreen({
  navigation,
  route,
}: ScreenProps<'OrderLink'>): ReactElement {
  const { accessToken } = route.params;
  const { t } = useTranslation();
  const services = useServices();
  const { mutate, data, error } = useMutation({
    mutationFn: (token: string) => openOrderLink(services, token),
  });

  useEffect(() => mutate(accessToken), [mutate, accessToken]);

  useEffect(() => {
    if (data) navigation.reset(createResultState(data));
  }, [navigation, data]);

  return (
    <Screen
      title={error ? undefined : t('orderLink.opening')}
      startButton={<CloseButton onPress={() => navigation.reset(createHomeState())} />}
      footer={error && <Button label={t('common.retry')} onPress={() => mutate(accessToken)} />}
    >
      {error ? (
        <StatusMessage
          icon="cloud-offline-outline"
          tone="neutral"
          title={t('orderLink.failed')}
          message={describeFailure(t, error)}
        />
      ) : (
        <EsimSkeleton label={t('common.loading')} />
      )}
    </Screen>
  );
}
