import { type PropsWithChildren, type ReactNode, useLayoutEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { type ScrollControls, ScrollControlsContext } from '../../hooks/useScrollControls';
import { useScrollOverflow } from '../../hooks/useScrollOverflow';
import { SCROLL_CUE_HEIGHT, ScrollCue } from './ScrollCue';

// A scroll is clamped to the old content size until the native views have been laid out again.
const LAYOUT_DELAY_MS = 50;

function getCentreY(view: View): number {
  const { top, height } = view.getBoundingClientRect();
  return top + height / 2;
}

interface ScrollAreaProps extends PropsWithChildren {
  /** The content scrolls to the top whenever this changes. */
  resetKey?: unknown;
}

export function ScrollArea({ resetKey, children }: ScrollAreaProps): ReactNode {
  const frameRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const { hasMoreBelow, scrollProps } = useScrollOverflow();

  useLayoutEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [resetKey]);

  const controls = useMemo<ScrollControls>(() => {
    function scrollAfterLayout(computeDistance: (frame: DOMRect, offset: number) => number): void {
      setTimeout(() => {
        if (frameRef.current && contentRef.current) {
          const frame = frameRef.current.getBoundingClientRect();
          const offset = frame.top - contentRef.current.getBoundingClientRect().top;
          scrollViewRef.current?.scrollTo({
            y: offset + computeDistance(frame, offset),
            animated: false,
          });
        }
      }, LAYOUT_DELAY_MS);
    }

    return {
      scrollToOffset: (targetOffset) =>
        scrollAfterLayout((_frame, offset) => targetOffset - offset),
      revealView: (view) =>
        scrollAfterLayout((frame) => {
          const { top, bottom } = view.getBoundingClientRect();
          return Math.min(top - frame.top, Math.max(0, bottom + SCROLL_CUE_HEIGHT - frame.bottom));
        }),
      anchorView(view) {
        const initialCentreY = getCentreY(view);
        scrollAfterLayout(() => getCentreY(view) - initialCentreY);
      },
    };
  }, []);

  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        {...scrollProps}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ScrollControlsContext value={controls}>{children}</ScrollControlsContext>
        </View>
      </ScrollView>
      {hasMoreBelow && <ScrollCue />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1 },
  content: { flexGrow: 1 },
});
