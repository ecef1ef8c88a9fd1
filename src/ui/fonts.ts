import { EBGaramond_500Medium } from '@expo-google-fonts/eb-garamond/500Medium';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';

/** Each weight is its own family, because Android does not pick among a loaded family's files. */
export const FONTS = {
  display: 'EBGaramond-Medium',
  reading: 'Literata-Regular',
  readingItalic: 'Literata-Italic',
  readingBold: 'Literata-SemiBold',
  control: 'Inter-Regular',
  controlMedium: 'Inter-Medium',
} as const;

export const FONT_FILES = {
  [FONTS.display]: EBGaramond_500Medium,
  [FONTS.reading]: Literata_400Regular,
  [FONTS.readingItalic]: Literata_400Regular_Italic,
  [FONTS.readingBold]: Literata_600SemiBold,
  [FONTS.control]: Inter_400Regular,
  [FONTS.controlMedium]: Inter_500Medium,
};
