import { createContext, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { spacing } from '../styles/theme';

/** Holds `setFocusedField(view)`. A field passes its view on focus, and null on blur. */
export const FocusedFieldContext = createContext(null);

/**
 * A ScrollView that keeps its focused field visible when the keyboard reduces its height. Android
 * does this itself, and iOS does not.
 */
export function FormScrollView({ onScroll, ...props }) {
  const scrollViewRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const [focusedField, setFocusedField] = useState(null);

  function handleScroll(event) {
    scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    onScroll?.(event);
  }

  function revealFocusedField({ nativeEvent: { layout } }) {
    const scrollView = scrollViewRef.current;
    if (!scrollView || !focusedField) return;

    focusedField.measureLayout(scrollView.getInnerViewRef(), (_left, top, _width, height) => {
      const minOffset = top + height + spacing.md - layout.height;
      if (scrollOffsetRef.current < minOffset) scrollView.scrollTo({ y: Math.min(minOffset, top) });
    });
  }

  return (
    <FocusedFieldContext value={setFocusedField}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        {...props}
        ref={scrollViewRef}
        onScroll={handleScroll}
        onLayout={revealFocusedField}
      />
    </FocusedFieldContext>
  );
}
