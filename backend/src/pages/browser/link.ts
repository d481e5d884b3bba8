import * as v from 'valibot';

import { LinkResponseSchema } from '../link/linkContract';
import { getElement, postJson, showPanel } from './dom';

const REQUEST_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 3000;
const COPIED_DURATION_MS = 2000;

function enableCopyButtons(): void {
  for (const button of document.querySelectorAll<HTMLElement>('[data-copy]')) {
    button.addEventListener('click', () => {
      void navigator.clipboard.writeText(button.dataset.copy ?? '').then(() => {
        button.classList.add('is-copied');
        setTimeout(() => button.classList.remove('is-copied'), COPIED_DURATION_MS);
      });
    });
  }
}

async function fetchEsim(): Promise<void> {
  const accessToken = location.hash.slice(1);
  const response = v.parse(
    LinkResponseSchema,
    await postJson('/esim', { accessToken }, REQUEST_TIMEOUT_MS),
  );
  if (response.status === 'found') {
    getElement('[data-panel="found"]').innerHTML = response.html;
    enableCopyButtons();
  }
  if (response.status === 'preparing') setTimeout(loadEsim, POLL_INTERVAL_MS);
  showPanel(response.status);
}

function loadEsim(): void {
  fetchEsim().catch(() => showPanel('failed'));
}

getElement('#retry').addEventListener('click', () => {
  showPanel('loading');
  loadEsim();
});
// Opening another order link in the same tab changes only the fragment.
addEventListener('hashchange', () => location.reload());
loadEsim();
