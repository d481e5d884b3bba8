const REFRESH_INTERVAL_MS = 1500;

const errorMessage = document.querySelector('#error');
const emailDialog = document.querySelector('dialog');

async function refreshLiveElements() {
  if (document.hidden) return;
  const response = await fetch('/');
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  for (const updated of page.querySelectorAll('[data-live]')) {
    const current = document.getElementById(updated.id);
    const isBusy = current.querySelector('[aria-busy]') !== null;
    if (!isBusy && current.innerHTML !== updated.innerHTML) current.replaceWith(updated);
  }
}

async function runAction(button) {
  errorMessage.textContent = '';
  button.setAttribute('aria-busy', 'true');
  try {
    const response = await fetch(`/api/${button.dataset.action}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: button.dataset.input,
    });
    if (!response.ok) errorMessage.textContent = await response.text();
  } finally {
    button.removeAttribute('aria-busy');
  }
  await refreshLiveElements();
}

function showConnectionError() {
  errorMessage.textContent = 'No answer from the control server. Run npm run dev, then reload.';
}

document.addEventListener('click', (event) => {
  const button = event.target.closest('[data-action]:not([aria-busy])');
  if (button) runAction(button).catch(showConnectionError);

  const emailLink = event.target.closest('[data-email]');
  if (emailLink) {
    event.preventDefault();
    emailDialog.querySelector('iframe').src = emailLink.href;
    emailDialog.showModal();
  }
});

setInterval(() => refreshLiveElements().catch(showConnectionError), REFRESH_INTERVAL_MS);
