/** @jsxImportSource preact */
import {
  calculateRemainingDays,
  calculateRemainingMb,
  type Esim,
  getDataLevel,
  getEsimStatus,
  getTypeface,
  type Localizer,
} from '@farhop/core';
import type { JSX } from 'preact';

import Flag from '../components/Flag';
import InstallCard from './InstallCard';

type Props = {
  localizer: Localizer;
  esim: Esim;
  now: number;
  appUrl: string;
  qrCodeUrl: string;
  /** Null on a device that has no install link. */
  installUrl: string | null;
};

export default function EsimDetails(props: Props): JSX.Element {
  const { localizer, esim, now, appUrl, qrCodeUrl, installUrl } = props;
  const { t, formatter, i18n, locale } = localizer;
  const status = getEsimStatus(esim, now);
  const remainingMb = calculateRemainingMb(esim);
  const dataLeft = t('common.gbLeft', { amount: formatter.formatGb(remainingMb) });
  const count = calculateRemainingDays(esim, now);
  const hasStarted = esim.firstConnectedAt !== null;
  const canInstall = installUrl !== null && !esim.isProfileInstalled;

  return (
    <div
      class="panel"
      lang={locale.language}
      dir={i18n.dir()}
      data-typeface={getTypeface(locale.language)}
    >
      <div class="row">
        <h1>{formatter.formatRouteTitle(esim.stops)}</h1>
        <span class={`badge is-${status}`}>{t(`status.${status}`)}</span>
      </div>
      <div class="card">
        <div class="row">
          <strong class="figure">{dataLeft}</strong>
          <span class="caption">
            {t('common.ofTotalGb', { amount: formatter.formatGb(esim.totalMb) })}
          </span>
        </div>
        <progress
          class={`meter is-${getDataLevel(esim)}`}
          value={remainingMb}
          max={esim.totalMb}
          aria-label={dataLeft}
        />
        <hr />
        <h2>{hasStarted ? t('common.daysLeft', { count }) : t('common.days', { count })}</h2>
        {!hasStarted && <p class="caption">{t('common.startsAtFirstConnection')}</p>}
      </div>
      <ol class="stops">
        {esim.stops.map(({ countryCode, networks }, stopIndex) => (
          <li key={countryCode} class="stop">
            <Flag countryCode={countryCode} />
            <div>
              <strong>{`${formatter.formatNumber(stopIndex + 1)} · ${formatter.formatCountry(countryCode)}`}</strong>
              <p class="caption">{formatter.formatList(networks.map(({ name }) => name))}</p>
            </div>
          </li>
        ))}
      </ol>
      {canInstall && (
        <a class="button" href={installUrl}>
          {t('common.installOnThisPhone')}
        </a>
      )}
      <a class={canInstall ? 'button is-secondary' : 'button'} href={appUrl}>
        {t('webPage.openInApp')}
      </a>
      <InstallCard localizer={localizer} esim={esim} qrCodeUrl={qrCodeUrl} />
      <p class="caption centered">{t('common.orderNumber', { orderNumber: esim.orderNumber })}</p>
    </div>
  );
}
