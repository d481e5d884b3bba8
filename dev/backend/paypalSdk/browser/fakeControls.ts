const BUTTON_STYLE =
  'width: 100%; height: 48px; border: 0; border-radius: 24px; font: 700 16px system-ui; cursor: pointer';

export function createButton(label: string, background: string, color: string): HTMLButtonElement {
  const button = document.createElement('button');
  button.textContent = label;
  button.style.cssText = `${BUTTON_STYLE}; background: ${background}; color: ${color}`;
  return button;
}

/** Defines a custom element that contains one button. */
export function defineButtonElement(
  tagName: string,
  createContent: (element: HTMLElement) => HTMLElement,
): void {
  customElements.define(
    tagName,
    class extends HTMLElement {
      connectedCallback(): void {
        this.replaceChildren(createContent(this));
      }
    },
  );
}

export function createWalletButton(label: string, isWhite: boolean): HTMLButtonElement {
  return isWhite ? createButton(label, '#fff', '#000') : createButton(label, '#000', '#fff');
}

/** Shows a modal dialog. Resolves to true on "Approve", and to false on "Cancel" or Escape. */
export function requestApproval(title: string, description: string): Promise<boolean> {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = title;
  dialog.style.cssText =
    'display: grid; gap: 12px; width: 300px; margin: auto; padding: 24px; border: 0; border-radius: 16px; font: 15px system-ui; box-shadow: 0 8px 40px #0005';
  const heading = Object.assign(document.createElement('h2'), { textContent: title });
  const paragraph = Object.assign(document.createElement('p'), { textContent: description });
  const approveButton = createButton('Approve', '#003087', '#fff');
  const cancelButton = createButton('Cancel', '#e6e6e6', '#000');
  approveButton.onclick = () => dialog.close('approved');
  cancelButton.onclick = () => dialog.close();
  dialog.append(heading, paragraph, approveButton, cancelButton);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === 'approved');
    };
  });
}
