import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

// A sheet starts to resize when the keyboard event arrives; it can scroll further afterwards.
const SHEET_RESIZE_DURATION_MS = 300;

/**
 * Scrolls a section to the top of its sheet when the keyboard opens for one of its fields.
 * `onLayout` belongs on the section, which must be a direct child of the scroll view.
 */
export function useScrollOnFocus(scrollViewRef) {
  const sectionOffsetRef = useRef(0);
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    if (!isFocused) return undefined;
    const scrollToSection = () => scrollViewRef.current?.scrollTo({ y: sectionOffsetRef.current });
    let timeoutId;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      timeoutId = setTimeout(scrollToSection, SHEET_RESIZE_DURATION_MS);
    });
    return () => {
      subscription.remove();
      clearTimeout(timeoutId);
    };
  }, [isFocused, scrollViewRef]);

  return {
    onFocusChange: setIsFocused,
    onLayout: (event) => {
      sectionOffsetRef.current = event.nativeEvent.layout.y;
    },
  };
}
