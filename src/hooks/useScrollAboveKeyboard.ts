import { createContext, type RefObject, useContext, useEffect, useRef } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView } from 'react-native';

export const ScrollViewContext = createContext<RefObject<ScrollView | null> | null>(null);

/**
 * Scrolls a direct child of the screen to the top when the keyboard opens, so that the button
 * below it stays visible. Returns that child's `onLayout`.
 */
export function useScrollAboveKeyboard(): (event: LayoutChangeEvent) => void {
  const scrollViewRef = useContext(ScrollViewContext);
  const offsetRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      // KeyboardAvoidingView needs a frame to shrink the scroll view.
      requestAnimationFrame(() => scrollViewRef?.current?.scrollTo({ y: offsetRef.current })),
    );
    return () => subscription.remove();
  }, [scrollViewRef]);

  return (event) => {
    offsetRef.current = event.nativeEvent.layout.y;
  };
}
