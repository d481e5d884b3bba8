import type { Page } from '@playwright/test';

/** Taps each button in turn. A row's name continues with a comma and its subtitle. */
export async function tapButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

export async function openManageEsim(page: Page, link: string) {
  await page.goto(link);
  await tapButtons(page, /^Manage eSIM,/);
}

/** The path and fragment of the order link in `text`, which open the app in the preview. */
export function findAppLink(text: string) {
  const link = /\/esim#[\w-]{43}/.exec(text)?.[0];
  if (!link) throw new Error('text contains no order link');
  return link;
}

export async function choosePreset(page: Page, title: string, name: string) {
  await page
    .getByRole('radiogroup', { name: title })
    .getByRole('radio', { name, exact: true })
    .click();
}
