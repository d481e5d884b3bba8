import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import HeaderButton from './HeaderButton';

type Props = { onPress: () => void };

export default function CloseButton({ onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return <HeaderButton icon="close" label={t('common.close')} onPress={onPress} />;
}
