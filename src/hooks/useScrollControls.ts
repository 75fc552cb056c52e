import { createContext, type Ref, type RefObject, useContext, useEffect, useRef } from 'react';
import { Keyboard, type LayoutChangeEvent, View } from 'react-native';

/** The controls of the nearest ScrollArea. */
export interface ScrollControls {
  scrollToOffset(offset: number): void;
  /** Scrolls by the least that shows all of `view`, or to its top if it is too tall. */
  revealView(view: View): void;
  /** Scrolls so that the next layout leaves `view` at its current height in the window. */
  anchorView(view: View): void;
}

export const ScrollControlsContext = createContext<ScrollControls | null>(null);

/** Scrolls the view of the returned ref into view on mount. */
export function useRevealOnMount(): RefObject<View | null> {
  const controls = useContext(ScrollControlsContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (viewRef.current) {
      controls?.revealView(viewRef.current);
    }
  }, [controls]);
  return viewRef;
}

/** Returns the props of a button that keeps its position although `onPress` changes the layout. */
export function useAnchoredPress(onPress: () => void): { ref: Ref<View>; onPress(): void } {
  const controls = useContext(ScrollControlsContext);
  const ref = useRef<View>(null);

  function handlePress(): void {
    if (ref.current) {
      controls?.anchorView(ref.current);
    }
    onPress();
  }

  return { ref, onPress: handlePress };
}

/**
 * Scrolls a direct child of the screen to the top when the keyboard opens, so that the button
 * below it stays visible. Returns that child's `onLayout`.
 */
export function useScrollAboveKeyboard(): (event: LayoutChangeEvent) => void {
  const controls = useContext(ScrollControlsContext);
  const offsetRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      controls?.scrollToOffset(offsetRef.current),
    );
    return () => subscription.remove();
  }, [controls]);

  return (event) => {
    offsetRef.current = event.nativeEvent.layout.y;
  };
}
