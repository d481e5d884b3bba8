/** @jsxImportSource preact */
import { type Esim, getEsimStatus, hasEsimEnded } from '@farhop/core';
import type { VNode } from 'preact';

import ActionButton from './ActionButton';

/** The levels at which the three data alerts fire. */
const USED_PERCENTAGES = [80, 90, 100];
const SMALL_USAGE_MB = 250;

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

type Props = { esim: Esim; now: number };

export default function EsimCard({ esim, now }: Props): VNode {
  const { id: esimId, totalMb, usedMb } = esim;
  const status = getEsimStatus(esim, now);
  const hasEnded = hasEsimEnded(esim, now);

  return (
    <article class="esim">
      <div class="row">
        <h3>{esim.stops.map((stop) => countryNames.of(stop.countryCode)).join(' – ')}</h3>
        <span class={`badge ${status}`}>{status}</span>
      </div>
      <p>
        {esim.orderNumber} · {usedMb.toLocaleString('en')} of {totalMb.toLocaleString('en')} MB used
        · {esim.days}-day plan
      </p>
      <progress aria-label="Data left" max={totalMb} value={totalMb - usedMb} />
      <dl>
        <dt>Connect in</dt>
        <dd>
          {esim.stops.map(({ countryCode }) => (
            <ActionButton action="attach" input={{ esimId, countryCode }} isDisabled={hasEnded}>
              {countryNames.of(countryCode)}
            </ActionButton>
          ))}
        </dd>
        <dt>Use data</dt>
        <dd>
          <ActionButton
            action="useData"
            input={{ esimId, dataMb: SMALL_USAGE_MB }}
            isDisabled={hasEnded || usedMb >= totalMb}
          >
            {SMALL_USAGE_MB} MB
          </ActionButton>
          {USED_PERCENTAGES.map((percentage) => {
            const dataMb = Math.ceil((totalMb * percentage) / 100) - usedMb;
            return (
              <ActionButton
                action="useData"
                input={{ esimId, dataMb }}
                isDisabled={hasEnded || dataMb <= 0}
              >
                Up to {percentage}%
              </ActionButton>
            );
          })}
        </dd>
        <dt>Phone</dt>
        <dd>
          <ActionButton
            action="install"
            input={{ esimId }}
            isDisabled={hasEnded || esim.isProfileInstalled}
          >
            Install
          </ActionButton>
          <ActionButton action="revokeLinks" input={{ esimId }}>
            Revoke links
          </ActionButton>
        </dd>
      </dl>
    </article>
  );
}
