import { useSegments } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Tappable } from '@/components/Tappable';
import {
  COLUMN_WIDTH,
  FLOATING_SHADOW,
  ROW_HEIGHT,
  TAB_BAR_HEIGHT,
  corner,
  space,
  styleHook,
} from '@/components/theme';
import { Type } from '@/components/Type';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import { useUndoKey } from '@/hooks/useUndoKey';
import { commonWords } from '@/i18n/common';
import { dismissAnnouncement, undo, useAnnouncement, type Announcement } from '@/state/changeStore';

const SHOWN_MS = 8000;
const IN_MS = 150;
const OUT_MS = 200;

export function UndoBar(): ReactNode {
  const styles = useStyles();
  const announcement = useAnnouncement((state) => state.current);
  const isOverTabs = useSegments()[0] === '(tabs)';
  const hasKeyboard = useKeyboardShown();
  const bottom = useSafeAreaInsets().bottom + space[12] + (isOverTabs && !hasKeyboard ? TAB_BAR_HEIGHT + space[8] : 0);
  const opacity = useSharedValue(0);
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useUndoKey(undo);
  // The bar waits for someone who has reached Undo. Keyed by announcement, since a button that goes reports no blur.
  const [heldFor, setHeldFor] = useState<Announcement | null>(null);
  const isHeld = heldFor === announcement;
  const [hold, release] = [() => setHeldFor(announcement), () => setHeldFor(null)];

  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement.text);
  }, [announcement]);

  useEffect(() => {
    if (!announcement) return undefined;
    opacity.set(withTiming(1, { duration: IN_MS }));
    if (isHeld) return undefined;
    const shownFor = announcement.canUndo ? SHOWN_MS : SHOWN_MS / 2;
    const timers = [
      setTimeout(() => opacity.set(withTiming(0, { duration: OUT_MS })), shownFor),
      setTimeout(dismissAnnouncement, shownFor + OUT_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [announcement, isHeld, opacity]);

  return (
    // Always mounted, since a browser reads out only changes inside a status region that it already knows.
    <Animated.View role="status" style={[styles.dock, { bottom }, fading]}>
      {announcement && (
        <View style={[styles.bar, !announcement.canUndo && styles.passive]}>
          <Type variant="message" tone="onBar" numberOfLines={4} style={styles.text}>
            {announcement.text}
          </Type>
          {announcement.canUndo && (
            <Tappable
              aria-label={commonWords.undo}
              onPress={undo}
              onHoverIn={hold}
              onHoverOut={release}
              onFocus={hold}
              onBlur={release}
              style={styles.action}
            >
              <Type variant="overline" tone="barAction">
                {commonWords.undo}
              </Type>
            </Tappable>
          )}
        </View>
      )}
    </Animated.View>
  );
}

const useStyles = styleHook((colours) => ({
  dock: { position: 'absolute', left: space[12], right: space[12], alignItems: 'center', pointerEvents: 'box-none' },
  bar: {
    width: '100%',
    maxWidth: COLUMN_WIDTH - space[24],
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    borderRadius: corner.control,
    backgroundColor: colours.bar,
    boxShadow: FLOATING_SHADOW,
  },
  passive: { pointerEvents: 'none' },
  text: { flex: 1, alignSelf: 'center', marginHorizontal: space[16], marginVertical: space[8] },
  action: { paddingHorizontal: space[16], justifyContent: 'center' },
}));
