import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { TextInput, View, type ViewInstance, type ViewProps } from 'react-native';

import { ScrollContent } from '../scroll-target';
import { ANIMATION_DURATION_MS } from '../tokens';

// New content resizes the sheet, and the library resets the scroll offset to 0 until that ends.
const SCROLL_DELAY_MS = ANIMATION_DURATION_MS + 150;

// Leaves room below a focused input for its unit caption and border.
const FOCUSED_INPUT_MARGIN = 40;

/** The scrolling part of a sheet. `contentProps` apply to the view inside the scroll view. */
export function SheetScrollView(contentProps: ViewProps): ReactNode {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<ViewInstance>(null);
  const offsetRef = useRef(0);

  // The library shortens the viewport for the keyboard, but does not scroll to the focused input.
  function revealFocusedInput(viewportHeight: number): void {
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current) return;
    // The callback does not run for an input outside this sheet.
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = Math.min(top, top + height + FOCUSED_INPUT_MARGIN - viewportHeight);
      if (minOffset > offsetRef.current)
        scrollRef.current?.scrollTo({ y: minOffset, animated: false });
    });
  }

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => revealFocusedInput(event.nativeEvent.layout.height)}
      onScroll={(event) => {
        offsetRef.current = event.nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef} collapsable={false}>
        <ScrollContent
          onScrollRequest={(options) =>
            setTimeout(() => scrollRef.current?.scrollTo(options), SCROLL_DELAY_MS)
          }
          {...contentProps}
        />
      </View>
    </BottomSheetScrollView>
  );
}
