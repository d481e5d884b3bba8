import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { announceText } from '../lib/announceText';

/** Has the screen reader speak `text` when it appears or changes. */
export function useAnnouncement(text: string | undefined): void {
  // Undefined outside the navigator. The screens below the top one stay mounted, and must be silent.
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (text && navigation?.isFocused() !== false) announceText(text);
  }, [navigation, text]);
}
