import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

/** On coming back to a screen, puts the keyboard on the button that it left by. */
export function useFocusReturn(screenRef: RefObject<View | null>): void {
  const last = useRef<HTMLElement | null>(null);
  useFocusEffect(
    useCallback(() => {
      if (document.activeElement === document.body) last.current?.focus({ preventScroll: true });
      const stop = new AbortController();
      const remember = ({ target }: Event): void => {
        last.current = target instanceof HTMLElement && target.matches('button:focus-visible') ? target : null;
      };
      (screenRef.current as unknown as HTMLElement).addEventListener('focusin', remember, stop);
      return () => stop.abort();
    }, [screenRef]),
  );
}
