import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader speak `text`. Unless it is queued, VoiceOver interrupts what it is reading. */
export function announceText(text: string): void {
  if (Platform.OS === 'ios')
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  else AccessibilityInfo.announceForAccessibility(text);
}
