import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useColours, type Tone } from './theme';

export type Glyph = keyof typeof Ionicons.glyphMap;

export function Icon({ name, size = 22, tone = 'quiet' }: { name: Glyph; size?: number; tone?: Tone }): ReactNode {
  return <Ionicons name={name} size={size} color={useColours()[tone]} aria-hidden />;
}
