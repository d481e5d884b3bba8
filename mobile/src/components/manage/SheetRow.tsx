import type { Esim } from '@farhop/core';
import { type ComponentProps, type ComponentType, type ReactElement, useState } from 'react';

import InfoRow from '../common/InfoRow';

type Props = Pick<ComponentProps<typeof InfoRow>, 'icon' | 'title' | 'subtitle' | 'tone'> & {
  esim: Esim;
  sheet: ComponentType<{ esim: Esim; onClose: () => void }>;
};

/** A row that mounts `sheet` while it is open, so that each opening starts with fresh state. */
export default function SheetRow({ esim, sheet: Sheet, ...rowProps }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <InfoRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && <Sheet esim={esim} onClose={() => setIsOpen(false)} />}
    </>
  );
}
