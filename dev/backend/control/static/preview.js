const frame = document.querySelector('iframe');

function loadApp() {
  frame.src = `${frame.dataset.origin}/${location.hash && `esim${location.hash}`}`;
  // Otherwise a reload would open the link again.
  history.replaceState(null, '', location.pathname);
}

window.addEventListener('hashchange', loadApp);
loadApp();
