import { AccessibilityInfo } from 'react-native';

/** The texts that the app has passed to the screen reader, on either platform. */
export function listAnnouncements() {
  return [
    ...jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls,
    ...jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls,
  ].map(([text]) => text);
}
