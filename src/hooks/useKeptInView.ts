import { useState } from 'react';
import type { ScrollView, ScrollViewProps, TextInput, View, ViewProps } from 'react-native';

/** Room kept around a focused field, so that its row shows too and no toast covers it. */
const MARGIN = 56;

export type KeptInView = {
  /** Scrolls the field into view, and again if the scroller shrinks while it has the focus. */
  reveal: (field: TextInput | null | undefined) => void;
  scrollToTop: () => void;
  scrollerProps: ScrollViewProps & { ref: (scroller: ScrollView | null) => void };
  contentProps: ViewProps & { ref: (content: View | null) => void };
};

function createKeptInView(): KeptInView {
  let scroller: ScrollView | null = null;
  let content: View | null = null;
  let lastField: TextInput | undefined;
  let offset = 0;
  let viewHeight = 0;

  const reveal: KeptInView['reveal'] = (field) => {
    if (!field || !content) return;
    lastField = field;
    field.measureLayout(content, (_left, top, _width, height) => {
      const margin = Math.max(0, Math.min(MARGIN, (viewHeight - height) / 2));
      const y = Math.min(top - margin, Math.max(offset, top + height + margin - viewHeight));
      if (y !== offset) scroller?.scrollTo({ y: Math.max(0, y), animated: false });
    });
  };

  return {
    reveal,
    scrollToTop: () => scroller?.scrollTo({ y: 0, animated: false }),
    contentProps: { ref: (view) => void (content = view), collapsable: false },
    scrollerProps: {
      ref: (view) => void (scroller = view),
      keyboardShouldPersistTaps: 'handled',
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => void (offset = nativeEvent.contentOffset.y),
      // The scroller shrinks when the keyboard opens.
      onLayout: ({ nativeEvent }) => {
        viewHeight = nativeEvent.layout.height;
        if (lastField?.isFocused()) reveal(lastField);
      }
    }
  };
}

/** For a scroller of fields, which the keyboard must not hide. */
export function useKeptInView(): KeptInView {
  return useState(createKeptInView)[0];
}
