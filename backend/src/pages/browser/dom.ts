export function getElement(selector: string): HTMLElement {
  const element = document.querySelector<HTMLElement>(selector);
  if (!element) throw new Error(`No element matches selector ${selector}`);
  return element;
}

/** Shows the element whose `data-panel` is `panelName`, and hides the others. */
export function showPanel(panelName: string): void {
  for (const panel of document.querySelectorAll<HTMLElement>('[data-panel]')) {
    panel.hidden = panel.dataset.panel !== panelName;
  }
}

/** Rejects after `timeoutMs` or on a status other than 2xx. */
export async function postJson(url: string, body: object, timeoutMs: number): Promise<unknown> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!response.ok) throw new Error(`POST failed with status ${response.status}`);
  return response.json();
}
