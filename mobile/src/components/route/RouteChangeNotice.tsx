import type { RouteChange } from '@farhop/core';
import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/useLocalizer';
import Notice from '../common/Notice';

const CHANGE_KINDS = ['countryRemoved', 'networksChanged'] as const;

type Props = { changes: RouteChange[]; onDismiss: () => void };

export default function RouteChangeNotice({ changes, onDismiss }: Props): ReactElement | null {
  const { t, formatter } = useLocalizer();
  if (changes.length === 0) return null;

  const lines = CHANGE_KINDS.flatMap((kind) => {
    const names = changes
      .filter((change) => change.kind === kind)
      .map((change) => formatter.formatCountry(change.countryCode));
    return names.length > 0 ? [t(`route.${kind}`, { countries: formatter.formatList(names) })] : [];
  });

  return (
    <Notice
      tone="warning"
      title={t('route.updated')}
      message={lines.join('\n')}
      action={{ label: t('common.close'), onPress: onDismiss }}
    />
  );
}
