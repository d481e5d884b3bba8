/** @jsxImportSource preact */
import alertCircle from '@iconify-icons/ion/alert-circle';
import refund from '@iconify-icons/ion/arrow-undo-outline';
import card from '@iconify-icons/ion/card-outline';
import checkmarkCircle from '@iconify-icons/ion/checkmark-circle';
import closeCircle from '@iconify-icons/ion/close-circle-outline';
import cloudOffline from '@iconify-icons/ion/cloud-offline-outline';
import compass from '@iconify-icons/ion/compass-outline';
import copy from '@iconify-icons/ion/copy-outline';
import lockClosed from '@iconify-icons/ion/lock-closed';
import time from '@iconify-icons/ion/time-outline';
import unlink from '@iconify-icons/ion/unlink-outline';
import type { JSX } from 'preact';

const ICONS = {
  alertCircle,
  card,
  checkmarkCircle,
  closeCircle,
  cloudOffline,
  compass,
  copy,
  lockClosed,
  refund,
  time,
  unlink,
};

export type IconName = keyof typeof ICONS;

export default function Icon({ name }: { name: IconName }): JSX.Element {
  return (
    <svg
      class="icon"
      viewBox="0 0 512 512"
      aria-hidden="true"
      dangerouslySetInnerHTML={{ __html: ICONS[name].body }}
    />
  );
}
