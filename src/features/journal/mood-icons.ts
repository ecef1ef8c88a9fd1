import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Droplet from 'lucide-react-native/icons/droplet';
import Heart from 'lucide-react-native/icons/heart';
import Leaf from 'lucide-react-native/icons/leaf';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Wind from 'lucide-react-native/icons/wind';

import type { Mood } from '../../domain/journal/mood';
import type { Glyph } from '../../ui/icon';

export const MOOD_ICONS: Record<Mood, Glyph> = {
  grateful: Heart,
  joyful: Sun,
  peaceful: Leaf,
  hopeful: Sunrise,
  contrite: Droplet,
  weary: Moon,
  anxious: Wind,
  sorrowful: CloudRain,
};
