import type { ShareSheet } from '@farhop/mobile/src/lib/services';

export const fakeShareSheet: ShareSheet = {
  share(message) {
    window.prompt('A phone opens its share sheet now, with this text:', message);
    return Promise.resolve();
  },
};
