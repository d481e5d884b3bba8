import type { Esim } from '@farhop/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import InfoRow from '../common/InfoRow';
import CancelSheet from './CancelSheet';
import MoveSheet from './MoveSheet';
import NicknameSheet from './NicknameSheet';
import ReceiptsSheet from './ReceiptsSheet';
import RemoveSheet from './RemoveSheet';
import ShareLinkSheet from './ShareLinkSheet';
import SignOutSheet from './SignOutSheet';

/** By the name of their strings under `manage`. */
const SHEETS = {
  receipts: { icon: 'receipt-outline', Sheet: ReceiptsSheet },
  nickname: { icon: 'pricetag-outline', Sheet: NicknameSheet },
  share: { icon: 'share-outline', Sheet: ShareLinkSheet },
  move: { icon: 'swap-horizontal', Sheet: MoveSheet },
  signOut: { icon: 'log-out-outline', Sheet: SignOutSheet },
  cancel: { icon: 'arrow-undo-outline', Sheet: CancelSheet },
  remove: { icon: 'trash-outline', Sheet: RemoveSheet },
} as const;

type Props = {
  sheetName: keyof typeof SHEETS;
  esim: Esim;
  /** Replaces the default subtitle. */
  subtitle?: string;
};

/** A row that mounts its sheet while that is open, so that each opening starts with fresh state. */
export default function SheetRow({ sheetName, esim, subtitle }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { icon, Sheet } = SHEETS[sheetName];
  return (
    <>
      <InfoRow
        icon={icon}
        title={t(`manage.${sheetName}.title`)}
        subtitle={subtitle ?? t(`manage.${sheetName}.subtitle`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <Sheet esim={esim} onClose={() => setIsOpen(false)} />}
    </>
  );
}
