import Church from 'lucide-react-native/icons/church';
import FishSymbol from 'lucide-react-native/icons/fish-symbol';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Info from 'lucide-react-native/icons/info';

import type { Observance } from '../../domain/liturgy/observance';
import type { Glyph } from '../../ui/icon';

export const OBSERVANCE_ICONS: Record<Observance, Glyph> = {
  fast: GlassWater,
  abstinence: FishSymbol,
  obligation: Church,
  abstinenceLifted: Info,
  obligationLifted: Info,
  feastTransferred: Info,
};
