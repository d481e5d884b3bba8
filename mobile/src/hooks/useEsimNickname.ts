import { preferences } from '../lib/preferences';

export function useEsimNickname(esimId: string): string | undefined {
  return preferences.useStore((state) => state.nicknames[esimId]);
}
