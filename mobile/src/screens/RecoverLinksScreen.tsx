import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import EmailField, { type EmailForm } from '../components/checkout/EmailField';
import BackButton from '../components/common/BackButton';
import Button from '../components/common/Button';
import Notice from '../components/common/Notice';
import Screen from '../components/common/Screen';
import StatusMessage from '../components/common/StatusMessage';
import SupportRow from '../components/guide/SupportRow';
import OrderLinkField from '../components/recover/OrderLinkField';
import RecoveryCard from '../components/recover/RecoveryCard';
import { useServices } from '../context/ServicesContext';
import { useScrollToNotice } from '../hooks/useScrollToNotice';
import { describeFailure, hasErrorCode } from '../lib/failures';
import { preferences } from '../lib/preferences';

export default function RecoverLinksScreen(): ReactElement {
  const { t } = useTranslation();
  const { loadBackend } = useServices();
  const { control, handleSubmit } = useForm<EmailForm>({
    defaultValues: { email: preferences.useStore.getState().emailDraft },
  });
  const request = useMutation({
    mutationFn: async (email: string) =>
      (await loadBackend()).callFunction('requestOrderLinks', { email }),
  });
  const scrollRef = useScrollToNotice(request.error ?? request.isSuccess);

  function submitEmail(): void {
    if (request.isPending) return;
    void handleSubmit(({ email }) => {
      Keyboard.dismiss();
      request.mutate(email.trim());
    })();
  }

  return (
    <Screen
      title={t('recover.title')}
      startButton={<BackButton />}
      scrollRef={scrollRef}
      footer={
        request.isSuccess ? (
          <Button
            variant="secondary"
            label={t('recover.sent.otherAddress')}
            onPress={request.reset}
          />
        ) : (
          <Button
            label={t('orderLink.requestNew')}
            isBusy={request.isPending}
            onPress={submitEmail}
          />
        )
      }
    >
      {request.error && (
        <Notice
          title={t('recover.notSent')}
          message={
            hasErrorCode(request.error, 'rateLimited')
              ? t('recover.rateLimited')
              : describeFailure(t, request.error)
          }
        />
      )}
      {request.isSuccess && (
        <StatusMessage
          icon="mail-unread-outline"
          tone="success"
          title={t('recover.sent.title')}
          message={t('recover.sent.message', { email: request.variables })}
        />
      )}
      <RecoveryCard title={t('recover.link.title')} message={t('recover.link.message')}>
        <OrderLinkField />
      </RecoveryCard>
      {!request.isSuccess && (
        <RecoveryCard title={t('recover.email.title')} message={t('recover.email.message')}>
          <EmailField control={control} label={t('recover.email.label')} onSubmit={submitEmail} />
        </RecoveryCard>
      )}
      <SupportRow />
    </Screen>
  );
}
