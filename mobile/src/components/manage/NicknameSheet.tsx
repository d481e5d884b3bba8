import type { Esim } from '@farhop/core';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useEsimNickname } from '../../hooks/useEsimNickname';
import { useLocalizer } from '../../hooks/useLocalizer';
import { saveNickname } from '../../lib/esims/manageEsim';
import TextField from '../common/TextField';
import ActionSheet from './ActionSheet';

const MAX_NICKNAME_LENGTH = 30;

type Props = { esim: Esim; onClose: () => void };

export default function NicknameSheet({ esim, onClose }: Props): ReactElement {
  const { t, formatter } = useLocalizer();
  const [nickname, setNickname] = useState(useEsimNickname(esim.id) ?? '');
  const inputRef = useRef<TextInput>(null);
  const action = useMutation({
    mutationFn: () => saveNickname(esim.id, nickname),
    onSuccess: onClose,
  });

  return (
    <ActionSheet
      title={t('manage.nickname.title')}
      confirmLabel={t('manage.nickname.save')}
      action={action}
      isLocal
      onShow={() => inputRef.current?.focus()}
      // Closing saves too, so that a tap beside the sheet does not lose the typed text.
      onClose={action.isError ? onClose : () => action.mutate()}
    >
      <TextField
        ref={inputRef}
        label={t('manage.nickname.title')}
        isLabelHidden
        icon="pricetag-outline"
        placeholder={formatter.formatRouteTitle(esim.stops)}
        value={nickname}
        onChangeText={setNickname}
        onSubmitEditing={() => action.mutate()}
        maxLength={MAX_NICKNAME_LENGTH}
        enterKeyHint="done"
      />
    </ActionSheet>
  );
}
