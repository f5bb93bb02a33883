import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type View } from 'react-native';

/** Leaves room for the field's label. */
const FIELD_TOP_MARGIN = 48;

interface ScrollViewRefs {
  ref: RefObject<ScrollView | null>;
  innerViewRef: RefObject<View>;
}

/**
 * Returns props for a scroll view that brings its focused field, and what follows it, above the
 * keyboard. iOS does not do so when the view shrinks after the field has taken the focus.
 */
export function useFocusedFieldScroll(): ScrollViewRefs {
  const ref = useRef<ScrollView>(null);
  const innerViewRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!innerViewRef.current) return;
      // The measurement fails, with no callback, for a field outside this scroll view.
      TextInput.State.currentlyFocusedInput()?.measureLayout(innerViewRef.current, (_left, top) =>
        ref.current?.scrollTo({ y: Math.max(0, top - FIELD_TOP_MARGIN) }),
      );
    });
    return () => subscription.remove();
  }, []);

  // React Native's type for the prop predates nullable refs.
  return { ref, innerViewRef: innerViewRef as RefObject<View> };
}
