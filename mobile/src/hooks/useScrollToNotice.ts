import { type RefObject, useEffect, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** Returns the `scrollRef` of a `Screen` that scrolls to its top whenever `failure` is set. */
export function useScrollToNotice(failure: unknown): RefObject<KeyboardAwareScrollViewRef | null> {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    if (failure) scrollRef.current?.scrollTo({ y: 0 });
  }, [failure]);
  return scrollRef;
}
