import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useColours, type Tone } from './theme';

export type Glyph = keyof typeof Ionicons.glyphMap;

/** Plain text in the icon font, which the shell loads. The library's own component looks the font up at every mount. */
export function Icon({ name, size = 22, tone = 'quiet' }: { name: Glyph; size?: number; tone?: Tone }): ReactNode {
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, { fontSize: size, color: useColours()[tone] }]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' } });
