import { useWindowDimensions } from 'react-native';

import { useHasPainted } from '@/hooks/useHasPainted';

import { ROW_HEIGHT } from './theme';

/** A page with this few rows is quick to draw whole. */
const LIGHT_PAGE = 15;

/** How many of a page's groups to draw: in its first frame only those that fit on the screen, and then all. */
export function useFirstScreenful(groupSizes: readonly number[], rowsAbove = 0): number {
  const { height } = useWindowDimensions();
  if (useHasPainted() || groupSizes.reduce((sum, size) => sum + size, rowsAbove) <= LIGHT_PAGE) return Infinity;
  // The page's header, and each group's title with its entry line, are two rows high.
  let rows = 2 + rowsAbove;
  for (const [index, size] of groupSizes.entries()) {
    rows += 2 + size;
    if (rows * ROW_HEIGHT >= height) return index + 1;
  }
  return Infinity;
}
