import { Icon, type Glyph } from './icon';
import { Text, type Tone } from './text';
import { makeStyles, TOUCH_TARGET } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const TONES = { filled: 'onAccent', tinted: 'accent', plain: 'accent', danger: 'danger' } as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: keyof typeof TONES;
  icon?: Glyph;
}

export function Button({ label, kind = 'filled', icon, style, ...props }: ButtonProps) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.button, styles[kind], style]}>
      {icon && <Icon glyph={icon} tone={TONES[kind]} size={18} strokeWidth={2} />}
      <Text variant="label" tone={TONES[kind]} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  /** Read out in place of the icon. */
  label: string;
  icon: Glyph;
  tone?: Tone;
}

export function IconButton({ label, icon, tone, style, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable {...props} aria-label={label} style={[styles.iconButton, style]}>
      <Icon glyph={icon} tone={tone} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: 26,
  },
  label: { flexShrink: 1 },
  filled: { minHeight: 50, backgroundColor: colours.accent },
  tinted: { backgroundColor: colours.wash },
  plain: {},
  danger: { borderWidth: 1, borderColor: colours.danger },
  iconButton: { width: TOUCH_TARGET, alignItems: 'center', borderRadius: TOUCH_TARGET / 2 },
}));
