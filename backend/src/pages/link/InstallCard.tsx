/** @jsxImportSource preact */
import { type Esim, type Localizer, parseActivationCode } from '@farhop/core';
import type { JSX } from 'preact';

import Icon from '../components/Icon';

type CodeRowProps = { localizer: Localizer; label: string; value: string };

function CodeRow({ localizer: { t }, label, value }: CodeRowProps): JSX.Element {
  return (
    <div class="row code-row">
      <div>
        <p class="caption">{label}</p>
        <bdi class="code">{value}</bdi>
      </div>
      <button
        class="copy-button"
        type="button"
        data-copy={value}
        aria-label={t('webPage.copyValue', { label })}
      >
        <Icon name="copy" />
        <span class="badge is-active">{t('common.copied')}</span>
      </button>
    </div>
  );
}

type Props = { localizer: Localizer; esim: Esim; qrCodeUrl: string };

export default function InstallCard({ localizer, esim, qrCodeUrl }: Props): JSX.Element {
  const { t } = localizer;
  const { smdpAddress } = parseActivationCode(esim.qrPayload);
  return (
    <div class="card panel">
      <img class="qr-code" src={qrCodeUrl} alt={t('webPage.qrCode')} />
      <p class="caption centered">
        {esim.isProfileInstalled ? t('webPage.alreadyInstalled') : t('common.installsOnce')}
      </p>
      {!esim.isProfileInstalled && <p>{t('email.installAdvice')}</p>}
      <div class="codes">
        <CodeRow localizer={localizer} label={t('common.smdpAddress')} value={smdpAddress} />
        <CodeRow
          localizer={localizer}
          label={t('common.activationCode')}
          value={esim.activationCode}
        />
      </div>
    </div>
  );
}
