/** @jsxImportSource preact */
import type { Localizer } from '@farhop/core';
import type { ComponentChildren, JSX } from 'preact';

import MessagePanel from './MessagePanel';

type Props = {
  localizer: Localizer;
  name: string;
  title: string;
  body: string;
  children?: ComponentChildren;
};

/** The page's script shows this panel after a failed request, and handles clicks on `#retry`. */
export default function RetryPanel({ localizer: { t }, children, ...props }: Props): JSX.Element {
  return (
    <MessagePanel {...props} isHidden icon="cloudOffline">
      <button class="button" id="retry" type="button">
        {t('common.retry')}
      </button>
      {children}
    </MessagePanel>
  );
}
