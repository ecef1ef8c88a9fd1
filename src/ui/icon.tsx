import type { LucideIcon } from 'lucide-react-native';

import type { Tone } from './text';
import { useTheme } from './theme';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
  strokeWidth?: number;
}

export function Icon({ glyph: Drawing, tone = 'text', size = 22, strokeWidth = 1.6 }: Props) {
  return (
    <Drawing
      aria-hidden
      color={useTheme().colours[tone]}
      size={size}
      strokeWidth={strokeWidth}
      style={{ flexShrink: 0 }}
    />
  );
}
