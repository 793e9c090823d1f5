interface Browser {
  userAgent: string;
  touchPoints: number;
  hasCoarsePointer: boolean;
}

/** Tablets ask for desktop sites: an iPad calls itself a Mac, and an Android tablet calls itself Linux. */
export function isComputer({ userAgent, touchPoints, hasCoarsePointer }: Browser): boolean {
  if (/Android|iPhone|iPad|iPod|Mobile/.test(userAgent)) return false;
  if (userAgent.includes('Macintosh')) return touchPoints === 0;
  return !(userAgent.includes('Linux') && touchPoints > 1 && hasCoarsePointer);
}
