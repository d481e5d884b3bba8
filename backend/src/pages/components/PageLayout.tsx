/** @jsxImportSource preact */
import { getTypeface, type Localizer } from '@farhop/core';
import type { ComponentChildren, JSX } from 'preact';

type Props = {
  localizer: Localizer;
  title: string;
  scriptName?: 'checkout' | 'link';
  children: ComponentChildren;
};

export default function PageLayout({ localizer, title, scriptName, children }: Props): JSX.Element {
  const { t, i18n, locale } = localizer;
  return (
    <html lang={locale.language} dir={i18n.dir()} data-typeface={getTypeface(locale.language)}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <meta name="robots" content="noindex" />
        <title>{`${title} · ${t('common.appName')}`}</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/assets/pages.css" />
        {scriptName && <script defer src={`/assets/${scriptName}.js`} />}
      </head>
      <body>
        <header class="header" dir="ltr">
          <svg class="logo" viewBox="0 0 32 18" aria-hidden="true">
            <path d="M4 14Q16 -8 28 14" fill="none" stroke="currentColor" stroke-width="2.4" />
            <circle cx="4" cy="14" r="3.6" fill="currentColor" />
            <circle cx="28" cy="14" r="3.6" fill="currentColor" />
          </svg>
          {t('common.appName')}
        </header>
        <main class="sheet">{children}</main>
      </body>
    </html>
  );
}
