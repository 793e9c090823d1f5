/** In a browser, a sideways touch on a row would also count as a fling, and the tap after a fling is swallowed. */
export function claimSidewaysTouches(): void {
  let start: Touch | undefined;
  let isSideways: boolean | null = null;

  window.addEventListener('touchstart', ({ touches, target }) => {
    const isOnRow = touches.length === 1 && target instanceof Element && target.closest('[data-row]') !== null;
    start = isOnRow ? touches[0] : undefined;
    isSideways = null;
  });
  const onMove = (event: TouchEvent): void => {
    const touch = event.touches[0];
    if (!start || !touch || !event.cancelable) return;
    const [across, down] = [Math.abs(touch.clientX - start.clientX), Math.abs(touch.clientY - start.clientY)];
    if (Math.max(across, down) > 8) isSideways ??= across > down;
    if (isSideways) event.preventDefault();
  };
  window.addEventListener('touchmove', onMove, { passive: false });
}
