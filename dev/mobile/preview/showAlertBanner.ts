import { type NotificationText, SECOND_MS } from '@farhop/core';

const BANNER_DURATION_MS = 6 * SECOND_MS;

/** Imitates a phone's notification banner. It sits under the top bar, so that the bell stays usable. */
export function showAlertBanner({ title, body }: NotificationText, onPress: () => void): void {
  const banner = document.createElement('button');
  banner.setAttribute('aria-label', `Push notification: ${title}`);
  banner.style.cssText = `position: fixed; inset: 68px 8px auto; z-index: 10000; padding: 12px 16px; border: 0;
    border-radius: 18px; background: #2c2c30; color: #fff; font: 14px/20px system-ui, sans-serif;
    text-align: start; box-shadow: 0 8px 24px #0006; cursor: pointer`;
  banner.append(
    Object.assign(document.createElement('b'), { textContent: title }),
    document.createElement('br'),
    body,
  );
  banner.addEventListener('click', () => {
    banner.remove();
    onPress();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
