import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '../common/Notice';

export default function NeedsConnectionNotice(): ReactElement {
  const { t } = useTranslation();
  return <Notice tone="neutral" icon="cloud-offline-outline" title={t('manage.needsConnection')} />;
}
