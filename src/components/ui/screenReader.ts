import { AccessibilityInfo } from 'react-native';

/** Queued, or VoiceOver would cut it off with a slider's value, or that with this. */
export function announce(words: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
}

export function isScreenReaderOn(): Promise<boolean> {
  return AccessibilityInfo.isScreenReaderEnabled();
}
