import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

export function showSuccessMessage(message: string): void {
  showMessage({ message, type: 'success', duration: 2200 });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorMessage(message: string): void {
  showMessage({ message, type: 'danger', duration: 6000 });
  AccessibilityInfo.announceForAccessibility(message);
}
