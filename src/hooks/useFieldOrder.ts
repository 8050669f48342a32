import { useState } from 'react';
import type { ScrollView, ScrollViewProps, TextInput, View, ViewProps } from 'react-native';

/** Room kept around a focused field, so that its row shows too and no toast covers it. */
const MARGIN = 56;

export type FieldOrder = {
  /** The ref for the field at this place in the order. */
  fieldRef: (place: number) => (field: TextInput | null) => void;
  focus: (place: number) => void;
  /** Scrolls the focused field into view. */
  reveal: () => void;
  scrollToTop: () => void;
  scrollerProps: ScrollViewProps & { ref: (scroller: ScrollView | null) => void };
  contentProps: ViewProps & { ref: (content: View | null) => void };
};

function createFieldOrder(): FieldOrder {
  const fields: (TextInput | null)[] = [];
  const fieldRefs: ReturnType<FieldOrder['fieldRef']>[] = [];
  let scroller: ScrollView | null = null;
  let content: View | null = null;
  let offset = 0;
  let viewHeight = 0;

  const reveal = (): void => {
    const focused = fields.find((field) => field?.isFocused());
    if (!focused || !content) return;
    focused.measureLayout(content, (_left, top, _width, height) => {
      const margin = Math.max(0, Math.min(MARGIN, (viewHeight - height) / 2));
      const y = Math.min(top - margin, Math.max(offset, top + height + margin - viewHeight));
      if (y !== offset) scroller?.scrollTo({ y: Math.max(0, y), animated: false });
    });
  };

  return {
    fieldRef: (place) => (fieldRefs[place] ??= (field) => void (fields[place] = field)),
    focus: (place) => fields[place]?.focus(),
    reveal,
    scrollToTop: () => scroller?.scrollTo({ y: 0, animated: false }),
    contentProps: { ref: (view) => void (content = view), collapsable: false },
    scrollerProps: {
      ref: (view) => void (scroller = view),
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => void (offset = nativeEvent.contentOffset.y),
      // The scroller shrinks when the keyboard opens.
      onLayout: ({ nativeEvent }) => {
        viewHeight = nativeEvent.layout.height;
        reveal();
      }
    }
  };
}

/** Moves focus through the fields of one scroller, and keeps the focused one in view. */
export function useFieldOrder(): FieldOrder {
  return useState(createFieldOrder)[0];
}
