/** @jsxImportSource preact */
import { findAccessToken } from '@farhop/core';
import type { VNode } from 'preact';

import type { FakeSmtp } from '../smtp/startFakeSmtp';

export type Emails = ReturnType<FakeSmtp['getMessages']>;

const timeFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'short' });

type Props = { emails: Emails };

export default function Inbox({ emails }: Props): VNode {
  return (
    <section>
      <h2>Inbox</h2>
      <div id="inbox" data-live>
        {emails.length === 0 && <p>Every e-mail that the shop sends arrives here.</p>}
        {emails.map((email) => {
          const accessToken = findAccessToken(email.text);
          return (
            <div class="row">
              <div>
                <a class="subject" href={`/emails/${email.id}`} data-email>
                  {email.subject}
                </a>
                <p>
                  {email.to} · {timeFormat.format(email.receivedAt)}
                </p>
              </div>
              {accessToken && (
                <a class="button" href={`/preview#${accessToken}`} target="preview">
                  Open in preview
                </a>
              )}
            </div>
          );
        })}
      </div>
      <dialog aria-label="E-mail">
        <form method="dialog">
          <button>Close</button>
        </form>
        <iframe title="E-mail" sandbox="allow-popups allow-popups-to-escape-sandbox" />
      </dialog>
    </section>
  );
}
