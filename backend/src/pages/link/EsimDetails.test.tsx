/** @jsxImportSource preact */
import { DAY_MS, type Esim } from '@farhop/core';
import { createTestEsim, createTestStop, TEST_NOW } from '@farhop/core/test/createTestEsim';
import { localizer, MARKUP } from '@farhop/core/test/renderFixtures';
import { renderToString } from 'preact-render-to-string';
import { expect, it } from 'vitest';

import EsimDetails from './EsimDetails';

function renderDetails(overrides: Partial<Esim>) {
  return renderToString(
    <EsimDetails
      localizer={localizer}
      esim={createTestEsim(overrides)}
      now={TEST_NOW}
      appUrl="farhop://esim#token"
      qrCodeUrl="data:,"
      installUrl="https://install.example"
    />,
  );
}

it('says that the days have not started before the first connection', () => {
  expect(renderDetails({})).toMatch(
    /Ready to install.*10 GB left.*10 days<.*Starts at first connection/,
  );
});

it('shows what is left of an active eSIM', () => {
  const html = renderDetails({ firstConnectedAt: TEST_NOW - DAY_MS, usedMb: 3600 });
  expect(html).toMatch(/Active.*6\.4 GB left.*of 10 GB.*9 days left/);
});

it('offers the installation before the app and the QR code', () => {
  expect(renderDetails({})).toMatch(/Install on this phone.*Open in Farhop.*QR code/);
});

it('numbers the stops in travel order', () => {
  expect(renderDetails({})).toMatch(/1 · Portugal.*2 · Italy/);
});

it('replaces the install link with a note once the profile is installed', () => {
  const html = renderDetails({ installedAt: TEST_NOW, isProfileInstalled: true });
  expect(html).toContain('Already installed');
  expect(html).not.toContain('https://install.example');
});

it('escapes markup in a network name and an activation code', () => {
  const html = renderDetails({
    stops: [createTestStop('PT', MARKUP)],
    activationCode: `">${MARKUP}`,
  });
  expect(html).toContain('&lt;script>');
  expect(html).not.toContain('<script');
});
