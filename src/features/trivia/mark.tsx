import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';

import { useTheme } from '../../ui/theme';

/** A tick or a cross, to stand beside words that say the same. The day's accent may be red. */
export function Mark({ right }: { right: boolean }) {
  const { colours } = useTheme();
  const Drawing = right ? CircleCheck : CircleX;
  const colour = right ? colours.liturgical.green : colours.danger;
  return (
    <Drawing aria-hidden color={colour} size={26} strokeWidth={1.8} style={{ flexShrink: 0 }} />
  );
}
