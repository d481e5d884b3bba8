import type { Locator, Page } from '@playwright/test';

import { TEST_CARDS } from '../../dev/backend/paypal/testCards';
import { decodeQrCode } from './support/decodeQrCode';
import { expect, runControlAction, test } from './support/fixtures';
import { ANY_VALUE, createTextPattern, loadTranslator } from './support/loadTranslator';
import { payWithCard } from './support/payWithCard';
import { findOrder, openCheckout } from './support/purchaseSteps';
import { dragBy } from './support/shopSteps';

const t = await loadTranslator('ar');
const SCREEN_CENTER_X = 195;

function getButton(page: Page, text: string) {
  return page.getByRole('button', { name: createTextPattern(text) });
}

async function getSide(locator: Locator) {
  const box = await locator.boundingBox();
  return box && (box.x > SCREEN_CENTER_X ? 'right' : 'left');
}

async function startArabicRoute(page: Page) {
  await page.goto('/');
  await page.getByRole('button', { name: /^ابحث/ }).click();
  await page.getByRole('searchbox').fill('البرتغال، إسبانيا، إيطاليا');
  await getButton(page, t('search.addTrip', { count: 3 }).replace('3', ANY_VALUE)).click();
}

async function payInArabic(page: Page) {
  const popup = page.waitForEvent('popup');
  await getButton(page, t('payment.pay', { amount: `${ANY_VALUE}€` })).click();
  const checkoutPage = await popup;
  await expect(checkoutPage.locator('html')).toHaveAttribute('dir', 'rtl');
  await payWithCard(checkoutPage, TEST_CARDS.success, t('paymentPage', { returnObjects: true }));
}

async function selectLanguage(page: Page, rowName: RegExp, languageName: string) {
  await page.getByRole('button', { name: rowName }).click();
  await page.getByRole('radio', { name: languageName }).click();
}

test.describe('on an Arabic phone', () => {
  test.use({ locale: 'ar-EG' });

  test('a purchase is in Arabic from the shop to the e-mail', async ({
    page,
    email,
    firestore,
    waitForEmail,
  }) => {
    await startArabicRoute(page);
    await getButton(page, t('shop.chooseData')).click();
    await getButton(page, t('plan.continue')).click();
    await page.getByRole('textbox', { name: t('checkout.emailLabel') }).fill(email);

    await payInArabic(page);

    await expect(page.getByText(t('delivery.readyTitle'))).toBeVisible();
    const { esimId } = await findOrder(firestore, email);
    const esim = await firestore.doc(`esims/${esimId}`).get();
    await expect
      .poll(async () => decodeQrCode(await page.screenshot()))
      .toBe(esim.get('qrPayload'));
    const { subject, html } = await waitForEmail(new RegExp(t('email.order.title')));
    expect(subject).toContain('البرتغال – إيطاليا');
    expect(html).toContain('<html lang="ar" dir="rtl">');
  });

  test('an Arabic notification leads to a top-up with an Arabic receipt', async ({
    page,
    buyEsim,
    waitForEmail,
  }) => {
    const { esim, appLink } = await buyEsim({ locale: { language: 'ar', countryCode: 'EG' } });
    await page.goto(appLink.replace('#', '?pushPermission=granted#'));
    await expect(page.getByRole('heading', { name: 'البرتغال – إيطاليا' })).toBeVisible();

    await runControlAction('useData', { esimId: esim.id, dataMb: 5000 });
    const banner = page.getByRole('button', {
      name: `Push notification: ${t('alerts.title.depleted')}`,
    });
    await expect(banner).toContainText(
      t('alerts.body.addData', { route: '\u2068البرتغال – إيطاليا\u2069' }),
    );
    await getButton(page, t('topUp.title')).click();
    await page.getByRole('textbox', { name: t('topUp.data') }).fill('٢');
    await expect(
      getButton(page, t('payment.pay', { amount: `${ANY_VALUE}3.00${ANY_VALUE}` })),
    ).toBeVisible();
    await payInArabic(page);

    await expect(page.getByRole('alert').filter({ hasText: t('topUp.added') })).toBeVisible();
    const { html } = await waitForEmail(new RegExp(t('email.topUpReceipt.title')));
    expect(html).toContain('<html lang="ar" dir="rtl">');
  });

  test('a swipe to the right removes a stop', async ({ page }) => {
    await startArabicRoute(page);

    await dragBy(page.getByText('إسبانيا', { exact: true }), { x: 200, y: 0 });

    await expect(getButton(page, t('route.undo'))).toBeVisible();
  });

  test('the slider has its maximum on the left', async ({ page }) => {
    await startArabicRoute(page);
    await getButton(page, t('shop.chooseData')).click();

    await dragBy(page.getByTestId('amount-slider').first(), { x: -190, y: 0 });

    await expect(page.getByRole('textbox', { name: t('plan.data') })).toHaveValue('100');
  });

  test('choosing English makes the layout left-to-right, also after a restart', async ({
    page,
  }) => {
    await page.goto('/');
    await getButton(page, t('locale.title')).click();

    await selectLanguage(page, /^العربية/, 'English');
    await expect(page.getByRole('heading', { name: 'Language and country' })).toBeVisible();
    await page.reload();

    expect(await getSide(page.getByRole('button', { name: 'Language and country' }))).toBe('left');
  });
});

test('changing to Arabic at Checkout mirrors the layout and keeps the cart and the e-mail address', async ({
  page,
  email,
}) => {
  await openCheckout(page);
  await page.getByRole('textbox', { name: 'E-mail for your eSIM link' }).fill(email);
  await page.getByRole('button', { name: /Language and country/ }).click();

  await selectLanguage(page, /^English, Language$/, 'العربية');
  const backButton = getButton(page, t('common.back'));
  expect(await getSide(backButton)).toBe('right');
  await backButton.click();

  await expect(page.getByRole('textbox', { name: t('checkout.emailLabel') })).toHaveValue(email);
  await expect(page.getByText('البرتغال، إسبانيا، إيطاليا').last()).toBeVisible();
});

test('a link on a fresh install adopts the locale of its order', async ({ page, buyEsim }) => {
  const { appLink } = await buyEsim({ locale: { language: 'de', countryCode: 'AT' } });

  await page.goto(appLink);

  await expect(page.getByRole('heading', { name: 'Portugal – Italien' })).toBeVisible();
});

test('startup loads only the fonts of the active language', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('One eSIM for your whole trip')).toBeVisible();

  const families = await page.evaluate(() => [...document.fonts].map(({ family }) => family));

  expect(families.sort()).toEqual([
    'Inter_400Regular',
    'Urbanist_600SemiBold',
    'Urbanist_700Bold',
    'ionicons',
  ]);
});
