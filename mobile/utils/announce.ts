import { AccessibilityInfo } from 'react-native';

/** Speaks a message. Phones do not read out a view just because its role is `alert`. */
export function announce(message: string) {
  AccessibilityInfo.announceForAccessibility(message);
}
