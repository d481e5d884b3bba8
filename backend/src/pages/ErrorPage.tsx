/** @jsxImportSource preact */
import type { Localizer } from '@farhop/core';
import type { JSX } from 'preact';

import MessagePanel from './components/MessagePanel';
import PageLayout from './components/PageLayout';

type Props = { localizer: Localizer; kind: 'notFound' | 'failed'; appUrl: string };

export default function ErrorPage({ localizer, kind, appUrl }: Props): JSX.Element {
  const { t } = localizer;
  const title = t(`webPage.${kind}.title`);
  return (
    <PageLayout localizer={localizer} title={title}>
      <MessagePanel
        name={kind}
        icon={kind === 'notFound' ? 'compass' : 'cloudOffline'}
        title={title}
        body={t(`webPage.${kind}.body`)}
      >
        <a class="button" href={appUrl}>
          {t('paymentPage.backToApp')}
        </a>
      </MessagePanel>
    </PageLayout>
  );
}
