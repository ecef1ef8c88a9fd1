import { AccessibilityInfo, type HostInstance } from 'react-native';

/** The system moves the focus itself as a modal goes, so this has to come after. */
const DISMISSAL_MS = 300;

export function moveFocus(control: HostInstance) {
  setTimeout(() => {
    if (control.isConnected) AccessibilityInfo.sendAccessibilityEvent(control, 'focus');
  }, DISMISSAL_MS);
}
