import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useColours } from '@/components/theme';

import type { DotState } from './habitSummary';

interface Props {
  /** Null is a day with no session. */
  states: readonly (DotState | null)[];
  colour: string;
  size: number;
  /** From one dot's left edge to the next one's. */
  pitch?: number;
}

/** A row of dots: filled when done, hollow when open, struck when skipped, and grey when missed. One path draws each kind. */
export function Dots({ states, colour, size, pitch = size }: Props): ReactNode {
  const { quiet, fill } = useColours();
  const strokeWidth = size < 14 ? 1 : 2;
  const radius = (size - strokeWidth) / 2;
  const circle = (left: number): string =>
    `M${left + strokeWidth / 2} ${size / 2}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
  const strike = (left: number): string => `M${left + 1} ${size - 1}L${left + size - 1} 1`;
  const looks = [
    { state: null, stroke: fill, fill },
    { state: 'done', stroke: colour, fill: colour },
    { state: 'open', stroke: colour, fill: 'none' },
    { state: 'missed', stroke: quiet, fill: 'none' },
    { state: 'skipped', stroke: quiet, fill: 'none' },
  ];
  return (
    <Svg width={pitch * (states.length - 1) + size} height={size} aria-hidden>
      {looks.map(({ state, ...paint }) => {
        const lefts = states.flatMap((each, index) => (each === state ? index * pitch : []));
        const d = lefts.map((left) => circle(left) + (state === 'skipped' ? strike(left) : '')).join('');
        return d !== '' && <Path key={state} d={d} strokeWidth={strokeWidth} {...paint} />;
      })}
    </Svg>
  );
}
