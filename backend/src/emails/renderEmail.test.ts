import { createTestEsim } from '@farhop/core/test/createTestEsim';
import { createTestOrder, localizer, MARKUP, seller } from '@farhop/core/test/renderFixtures';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { describe, expect, it } from 'vitest';

import { buildEsimContent, buildRefundContent } from './emailContent';
import { renderEmail } from './renderEmail';

const orderLink = 'https://shop.farhop.example/esim#token';
const orderContent = buildEsimContent(localizer, 'order', createTestEsim(), createTestOrder());
const orderEmail = renderEmail({ ...orderContent, orderLink, seller });

describe('the order e-mail', () => {
  it.each(['text', 'html'] as const)(
    'has the link, the codes and the receipt in its %s part',
    (part) => {
      for (const expectedText of [
        orderLink,
        'smdp.farhop.example',
        'K2-7QX4-9MTB-41ZD',
        '10 GB × €1.00',
        '€12.00',
        'Tax included · Paid on 5 Jan 2027',
        'Order FH-7QX4-9MTB',
        'Sold by Farhop Ltd, 1 Quay Street, Dublin',
        'help@farhop.example',
        'https://farhop.example/terms',
        'https://farhop.example/privacy',
      ]) {
        expect(orderEmail[part]).toContain(expectedText);
      }
    },
  );

  it('attaches a QR code of the LPA string', () => {
    const payloads = orderEmail.inlineImages.map(({ content }) => {
      const { data, width, height } = PNG.sync.read(content);
      return jsQR(new Uint8ClampedArray(data), width, height)?.data;
    });
    expect(payloads).toEqual(['LPA:1$smdp.farhop.example$K2-7QX4-9MTB-41ZD']);
  });

  it('loads no remote resource', () => {
    expect(orderEmail.html.match(/src="[^"]*"|url\(|<link/g)).toEqual(['src="cid:qr-code"']);
  });

  it('escapes markup in the seller details', () => {
    const { html } = renderEmail({
      ...orderContent,
      orderLink,
      seller: { ...seller, name: MARKUP, termsUrl: `https://farhop.example/">${MARKUP}` },
    });
    expect(html).toContain('Sold by &lt;script>');
    expect(html).not.toContain('<script');
  });
});

it.each([
  ['order', 'Your eSIM is ready: Portugal – Italy', 1],
  ['topUpReceipt', 'Your top-up is added: Portugal – Italy', 0],
  ['newLink', 'Your new eSIM link: Portugal – Italy', 0],
  ['profileReplaced', 'Your new QR code: Portugal – Italy', 1],
  ['data10', '0.85 GB left: Portugal – Italy', 0],
] as const)('gives a %s e-mail the subject "%s" and %i QR codes', (kind, subject, imageCount) => {
  const content = buildEsimContent(
    localizer,
    kind,
    createTestEsim({ usedMb: 9150 }),
    createTestOrder(),
  );
  const email = renderEmail({ ...content, orderLink, seller });
  expect([email.subject, email.inlineImages.length]).toEqual([subject, imageCount]);
});

it.each([
  ['fulfillmentTimeout', 'Sorry, we couldn’t deliver this purchase'],
  ['cancelledByBuyer', 'This purchase is cancelled and refunded in full.'],
] as const)('explains a refund with reason %s', (reason, expectedText) => {
  const content = buildRefundContent(
    localizer,
    createTestOrder({ state: 'refunded', reason }),
    'FH-1',
  );
  const { subject, text } = renderEmail({ ...content, orderLink: null, seller });
  expect(subject).toBe('Your refund of €12.00');
  expect(text).toContain(expectedText);
});
