import type { EsimInstaller } from '@farhop/mobile/src/lib/services';

/** `?esimSupport=unsupported` or `unknown` in the preview's address selects the phone's answer. */
const requestedSupport = new URLSearchParams(window.location.search).get('esimSupport');

export const fakeEsimInstaller: EsimInstaller = {
  getSupport: () =>
    Promise.resolve(
      requestedSupport === 'unsupported' || requestedSupport === 'unknown'
        ? requestedSupport
        : 'supported',
    ),
  install() {
    window.alert('A phone opens its eSIM installer now. Here, use “Install” on the control page.');
    return Promise.resolve();
  },
};
