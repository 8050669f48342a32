import { useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, TextInput, View, ViewProps } from 'react-native';

/** Room kept around a focused field, so that its row shows too and no toast covers it. */
const MARGIN = 56;

export type KeptInView = {
  /** Scrolls the field into view, and again if the scroller shrinks while it has the focus. */
  reveal: (field: TextInput | null | undefined) => void;
  /** For something that is opening: scrolls it into view once it has its new height. */
  revealOnceOpen: (opening: RefObject<View | null>) => void;
  /** Scrolls the field out from under something of this height, which lies over the scroller's foot. */
  uncover: (field: TextInput | null | undefined, coverHeight: number) => void;
  scrollToTop: () => void;
  scrollerProps: ScrollViewProps & { ref: (scroller: ScrollView | null) => void };
  contentProps: ViewProps & { ref: (content: View | null) => void };
};

function createKeptInView(): KeptInView {
  let scroller: ScrollView | null = null;
  let content: View | null = null;
  let lastField: TextInput | null | undefined;
  let opening: RefObject<View | null> | undefined;
  let offset = 0;
  let viewHeight = 0;

  const place = (
    target: TextInput | View | null | undefined,
    use: (top: number, height: number) => void
  ): void => {
    if (content) target?.measureLayout(content, (_left, top, _width, height) => use(top, height));
  };
  const show = (top: number, height: number): void => {
    const margin = Math.max(0, Math.min(MARGIN, (viewHeight - height) / 2));
    const y = Math.min(top - margin, Math.max(offset, top + height + margin - viewHeight));
    if (y !== offset) scroller?.scrollTo({ y: Math.max(0, y), animated: false });
  };
  const reveal: KeptInView['reveal'] = (field) => place((lastField = field), show);

  return {
    reveal,
    revealOnceOpen: (view) => void (opening = view),
    uncover: (field, coverHeight) =>
      place(field, (top, height) => {
        const y = Math.min(top, top + height + coverHeight - viewHeight);
        if (y > offset && top < offset + viewHeight) scroller?.scrollTo({ y, animated: false });
      }),
    scrollToTop: () => scroller?.scrollTo({ y: 0, animated: false }),
    contentProps: {
      ref: (view) => void (content = view),
      collapsable: false,
      onLayout: () => {
        place(opening?.current, show);
        opening = undefined;
      }
    },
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
