import type { Esim } from '@farhop/core';
import type { ReactElement } from 'react';

import Notice from '../common/Notice';
import SupportRow from '../guide/SupportRow';

type Props = { esim: Esim; reason: string; message?: string };

export default function ActionRefusal({ esim, reason, message }: Props): ReactElement {
  return (
    <>
      <Notice tone="neutral" title={reason} message={message} />
      <SupportRow esim={esim} />
    </>
  );
}
