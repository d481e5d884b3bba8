import { type Esim, findReplacementErrorCode, MAX_PROFILE_REPLACEMENT_COUNT } from '@farhop/core';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useNow } from '../../hooks/useNow';
import { replaceProfile } from '../../lib/esims/manageEsim';
import { hasErrorCode } from '../../lib/failures';
import InfoRow from '../common/InfoRow';
import ActionRefusal from './ActionRefusal';
import ActionSheet from './ActionSheet';
import ActionSuccess from './ActionSuccess';

type Props = { esim: Esim; onClose: () => void };

export default function MoveSheet({ esim, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const errorCode = findReplacementErrorCode(esim, useNow());
  // Fixed while the sheet is open, so that a retry never requests a second replacement.
  const [initialCount] = useState(esim.profileReplacementCount);
  const action = useMutation({ mutationFn: () => replaceProfile(services, esim.id, initialCount) });

  function showQrCode(): void {
    onClose();
    navigation.navigate('Delivery', { esimId: esim.id });
  }

  function renderOutcome(): ReactNode {
    // Read from the eSIM, because the server can complete a replacement after the call has failed.
    if (esim.profileReplacementCount > initialCount) {
      return (
        <ActionSuccess
          title={t('manage.move.done')}
          message={t('manage.move.doneDetail')}
          buttonLabel={t('guide.showQrCode')}
          onPress={showQrCode}
        />
      );
    }
    if (hasErrorCode(action.error, 'conflict')) {
      return (
        <ActionRefusal esim={esim} reason={t('manage.failed')} message={t('manage.move.refused')} />
      );
    }
    return errorCode && <ActionRefusal esim={esim} reason={t(`failures.${errorCode}`)} />;
  }

  return (
    <ActionSheet
      title={t('manage.move.title')}
      confirmLabel={t('manage.move.confirm')}
      action={action}
      retryingMessage={t('manage.move.pending')}
      outcome={renderOutcome()}
      onClose={onClose}
    >
      <InfoRow
        icon="qr-code-outline"
        title={t('manage.move.newCode')}
        subtitle={t('manage.move.newCodeDetail')}
      />
      <InfoRow
        icon="warning-outline"
        tone="warning"
        title={t('manage.move.oldEsim')}
        subtitle={t('manage.move.remaining', {
          count: MAX_PROFILE_REPLACEMENT_COUNT - initialCount,
        })}
      />
    </ActionSheet>
  );
}
