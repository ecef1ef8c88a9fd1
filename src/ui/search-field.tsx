import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, View } from 'react-native';

import { IconButton } from './button';
import { Icon } from './icon';
import { useTextStyles } from './text';
import { makeStyles, TOUCH_TARGET, useTheme } from './theme';

interface Props {
  label: string;
  placeholder?: string;
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChange,
  onSubmit,
  autoFocus,
}: Props) {
  const styles = useStyles();
  const { colours, dark } = useTheme();
  return (
    <View style={styles.frame}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colours.quiet}
        keyboardAppearance={dark ? 'dark' : 'light'}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        style={[useTextStyles().body, styles.input]}
      />
      <View style={styles.lens}>
        <Icon glyph={Search} tone="quiet" size={18} />
      </View>
      {value !== '' && (
        <IconButton
          label="Clear the search"
          icon={X}
          tone="quiet"
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  frame: { justifyContent: 'center' },
  input: {
    minHeight: 48,
    paddingHorizontal: TOUCH_TARGET,
    paddingVertical: 8,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.card,
  },
  lens: { position: 'absolute', left: 16, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 2 },
}));
