import { useEffect, useState } from 'react';

import { isDesktop } from '@/services/device';

/** More than a browser's own bars ever take. */
const KEYBOARD_HEIGHT = 150;

/** Browsers don't report a keyboard. It shows as the viewport losing height while a field has focus. */
export function useKeyboardShown(): boolean {
  const [isShown, setShown] = useState(false);
  useEffect(() => {
    const viewport = window.visualViewport;
    if (!viewport || isDesktop) return undefined;
    let fullHeight = 0;
    const measure = (): void => {
      const height = viewport.height * viewport.scale;
      const isTyping = document.activeElement?.matches('input, textarea') ?? false;
      if (!isTyping || height > fullHeight) fullHeight = height;
      setShown(fullHeight - height > KEYBOARD_HEIGHT);
    };
    measure();
    viewport.addEventListener('resize', measure);
    return () => viewport.removeEventListener('resize', measure);
  }, []);
  return isShown;
}
