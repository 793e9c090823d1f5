import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFocusReturn } from '@/hooks/useFocusReturn';

import { COLUMN_WIDTH, TAB_BAR_HEIGHT, space, styleHook } from './theme';
import { ViewportContext, type Viewport } from './viewport';

/** Room for the tab bar and the undo bar above it. */
const BARS_HEIGHT = TAB_BAR_HEIGHT + 88;

/** A screen: one scrolling, centred column. It goes back to the top when `subject` changes. */
export function Page({ subject, children }: { subject?: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const clearance = BARS_HEIGHT + useSafeAreaInsets().bottom;
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  useFocusReturn(content);
  const frame = useRef({ offset: 0, height: 0 });
  const listeners = useRef(new Set<(cause: 'scroll' | 'size') => void>());
  const tell = (cause: 'scroll' | 'size'): void => listeners.current.forEach((listener) => listener(cause));

  const lastSubject = useRef(subject);
  useEffect(() => {
    if (lastSubject.current !== subject) scroller.current?.scrollTo({ y: 0, animated: false });
    lastSubject.current = subject;
  }, [subject]);

  const viewport = useMemo((): Viewport => {
    const measure = (view: View, callback: (top: number, height: number) => void): void => {
      if (content.current) view.measureLayout(content.current, (_left, top, _width, height) => callback(top, height));
    };
    return {
      reveal: (view) =>
        measure(view, (top, height) => {
          const { offset, height: visible } = frame.current;
          const lowest = top + height + Math.min(clearance, visible / 4) - visible;
          if (visible > 0 && offset < lowest) scroller.current?.scrollTo({ y: lowest, animated: false });
        }),
      locate: (view, callback) =>
        measure(view, (top) =>
          callback({ scrolledPast: frame.current.offset - top, viewportHeight: frame.current.height }),
        ),
      watch(listener) {
        listeners.current.add(listener);
        return () => listeners.current.delete(listener);
      },
    };
  }, [clearance]);

  return (
    <View role="main" style={styles.page}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => {
          frame.current.offset = nativeEvent.contentOffset.y;
          tell('scroll');
        }}
        onLayout={({ nativeEvent }) => {
          frame.current.height = nativeEvent.layout.height;
          tell('size');
        }}
        onContentSizeChange={() => tell('size')}
      >
        <View ref={content} collapsable={false} style={[styles.column, { paddingBottom: clearance }]}>
          <ViewportContext value={viewport}>{children}</ViewportContext>
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = styleHook((colours) => ({
  page: { flex: 1, backgroundColor: colours.page },
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space[16],
    paddingTop: space[12],
  },
}));
