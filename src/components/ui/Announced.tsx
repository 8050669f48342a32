import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { announce } from './screenReader';

type Props = ViewProps & {
  /** Spoken whenever `news` changes. */
  words: string;
  news?: unknown;
};

// A browser speaks the changed children of a live region. Android would too, on top of the
// announcement below, and iOS has no such regions.
const LIVE_REGION = Platform.select({ web: { role: 'status', 'aria-live': 'polite' } as const });

export function Announced({ words, news = words, ...rest }: Props): ReactNode {
  const lastNews = useRef(news);
  useEffect(() => {
    if (news !== lastNews.current && words) announce(words);
    lastNews.current = news;
  }, [news, words]);
  return <View {...LIVE_REGION} {...rest} />;
}
