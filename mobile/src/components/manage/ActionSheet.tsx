import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { describeFailure, hasErrorCode } from '../../lib/failures';
import { spacing } from '../../theme';
import BottomSheet from '../common/BottomSheet';
import Button from '../common/Button';
import Notice from '../common/Notice';
import NeedsConnectionNotice from './NeedsConnectionNotice';

type Props = {
  title: string;
  confirmLabel: string;
  action: UseMutationResult<void, Error, void>;
  /** True for an action that needs no connection. */
  isLocal?: boolean;
  /** For an action that the server keeps retrying after the error `carrierUnavailable`. */
  retryingMessage?: string;
  /** Replaces the confirmation once the action has succeeded or is known to be refused. */
  outcome?: ReactNode;
  onShow?: () => void;
  onClose: () => void;
  /** What confirming will do. */
  children: ReactNode;
};

/** Takes one action from its confirmation to its outcome. */
export default function ActionSheet({
  title,
  confirmLabel,
  action,
  isLocal = false,
  retryingMessage,
  outcome,
  onShow,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const needsConnection = !useIsOnline() && !isLocal;
  const { error, isPending, mutate } = action;

  function handleClose(): void {
    // Closing earlier would hide a failure.
    if (outcome || !isPending) onClose();
  }

  function renderNotice(): ReactNode {
    if (needsConnection) return <NeedsConnectionNotice />;
    if (!error) return null;
    if (retryingMessage && hasErrorCode(error, 'carrierUnavailable')) {
      return (
        <Notice
          tone="warning"
          icon="time"
          title={t('manage.stillWorking')}
          message={retryingMessage}
        />
      );
    }
    return <Notice title={t('manage.failed')} message={describeFailure(t, error)} />;
  }

  return (
    <BottomSheet title={title} isVisible onShow={onShow} onClose={handleClose}>
      {outcome || (
        <>
          <View style={styles.consequences}>{children}</View>
          {renderNotice()}
          <Button
            label={error ? t('common.retry') : confirmLabel}
            isDisabled={needsConnection}
            isBusy={isPending}
            onPress={() => mutate()}
          />
        </>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ consequences: { gap: spacing.sm, paddingBottom: spacing.xs } });
