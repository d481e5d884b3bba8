import type { Esim } from '@farhop/core';
import type { ReactElement } from 'react';

import Notice from '../common/Notice';
import SupportRow from '../guide/SupportRow';

type Props = { esim: Esim; reason: string };

export default function ActionRefusal({ esim, reason }: Props): ReactElement {
  return (
    <>
      <Notice tone="neutral" title={reason} />
      <SupportRow esim={esim} />
    </>
  );
}
