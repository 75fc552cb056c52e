import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

// Overflow of at most this many points is only the content's bottom padding.
const PADDING_TOLERANCE = 20;

/** Tracks whether the scroll view that receives `scrollProps` has content below its bottom edge. */
export function useScrollOverflow(): { hasMoreBelow: boolean; scrollProps: ScrollViewProps } {
  const metricsRef = useRef({ contentHeight: 0, frameHeight: Infinity, offset: 0 });
  const [hasMoreBelow, setHasMoreBelow] = useState(false);

  function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
    const { contentHeight, frameHeight, offset } = Object.assign(metricsRef.current, changes);
    setHasMoreBelow(contentHeight - frameHeight - offset > PADDING_TOLERANCE);
  }

  return {
    hasMoreBelow,
    scrollProps: {
      persistentScrollbar: true,
      scrollEventThrottle: 16,
      onLayout: ({ nativeEvent }) => updateMetrics({ frameHeight: nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
      onScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y }),
    },
  };
}
