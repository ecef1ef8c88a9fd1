import { Text as NativeText, type TextProps } from 'react-native';

import { FONTS } from './fonts';
import { makeStyles } from './theme';

export const useTextStyles = makeStyles(({ colours, textScale, readingSize }) => {
  const type = (
    fontFamily: string,
    size: number,
    line: number,
    color = colours.text,
    scale = textScale,
  ) => ({
    fontFamily,
    fontSize: size * scale,
    lineHeight: Math.round(line * scale),
    color,
  });
  // Display type is already large; at full scale a long word would not fit a small phone.
  const displayScale = (1 + textScale) / 2;
  return {
    title: type(FONTS.display, 32, 38, colours.text, displayScale),
    heading: type(FONTS.display, 23, 28, colours.text, displayScale),
    subtitle: type(FONTS.reading, 16, 24, colours.quiet),
    reading: type(FONTS.reading, readingSize, (readingSize * 28) / 18),
    rubric: type(FONTS.readingItalic, 15, 23, colours.quiet),
    body: type(FONTS.control, 16, 24),
    label: type(FONTS.controlMedium, 16, 22),
    control: type(FONTS.controlMedium, 14, 20),
    caption: type(FONTS.control, 14, 20, colours.quiet),
    small: type(FONTS.control, 12, 16, colours.quiet),
    eyebrow: {
      ...type(FONTS.controlMedium, 12, 16, colours.accent),
      letterSpacing: 1,
      textTransform: 'uppercase',
    },
  };
});

const useTones = makeStyles(({ colours }) => ({
  text: { color: colours.text },
  quiet: { color: colours.quiet },
  accent: { color: colours.accent },
  danger: { color: colours.danger },
  onAccent: { color: colours.onAccent },
  centred: { textAlign: 'center' },
}));

export type Tone = 'text' | 'quiet' | 'accent' | 'danger' | 'onAccent';

interface Props extends TextProps {
  variant?: keyof ReturnType<typeof useTextStyles>;
  tone?: Tone;
  centred?: boolean;
  /** Makes this a heading of that level for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = 'body', tone, centred, level, style, ...props }: Props) {
  const variants = useTextStyles();
  const tones = useTones();
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[variants[variant], tone && tones[tone], centred && tones.centred, style]}
    />
  );
}
