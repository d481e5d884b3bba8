/** @jsxImportSource preact */
import type { Esim } from '@farhop/core';
import type { VNode } from 'preact';

import { DEV_OPERATOR } from '../devOperator';
import ActionButton from './ActionButton';
import Document from './Document';
import EsimCard from './EsimCard';
import Inbox, { type Emails } from './Inbox';
import { SERVICE_NAMES, type ServiceName } from './outages';
import PaymentPanel, { type PayPalOrders } from './PaymentPanel';

const OUTAGE_LABELS: Record<ServiceName, string> = {
  carrier: 'Carrier is down',
  payPal: 'PayPal is down',
  smtp: 'Mail server is down',
};

type Props = {
  esims: Esim[];
  emails: Emails;
  payPalOrders: PayPalOrders;
  downServices: Set<ServiceName>;
  now: number;
};

/** static/control.js keeps each `data-live` element up to date. */
export default function ControlPage(props: Props): VNode {
  const { esims, emails, payPalOrders, downServices, now } = props;
  return (
    <Document title="Farhop control page" scriptPath="/control.js">
      <header>
        <div>
          <h1>Farhop control page</h1>
          <p>Play the carrier, PayPal and the traveller’s inbox. All prices are sample data.</p>
        </div>
        <a class="button" href="/preview" target="preview">
          Open the app
        </a>
      </header>
      <main class="sheet">
        <div class="column">
          <section>
            <div class="row">
              <h2>eSIMs</h2>
              <ActionButton action="buyEsim" input={{}}>
                Buy a sample eSIM
              </ActionButton>
            </div>
            <div id="esims" data-live>
              {esims.length === 0 && <p>Buy an eSIM in the app, then connect it from here.</p>}
              {esims.map((esim) => (
                <EsimCard esim={esim} now={now} />
              ))}
            </div>
          </section>
        </div>
        <div class="column">
          <PaymentPanel payPalOrders={payPalOrders} />
          <section id="outages" data-live>
            <h2>Outages</h2>
            {SERVICE_NAMES.map((service) => (
              <ActionButton
                action="setOutage"
                input={{ service, isDown: !downServices.has(service) }}
                isChecked={downServices.has(service)}
              >
                {OUTAGE_LABELS[service]}
              </ActionButton>
            ))}
          </section>
          <Inbox emails={emails} />
          <section>
            <h2>Operator login</h2>
            <div class="row">
              <span>E-mail</span>
              <code>{DEV_OPERATOR.email}</code>
            </div>
            <div class="row">
              <span>Password</span>
              <code>{DEV_OPERATOR.password}</code>
            </div>
          </section>
        </div>
      </main>
      <p id="error" role="alert" />
    </Document>
  );
}
