import type { ComponentProps, KeyboardEvent, ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH_TARGET } from './theme';

export interface TouchableProps extends Omit<
  ComponentProps<typeof Pressable>,
  'role' | 'style' | 'onPress' | 'children'
> {
  role?: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';
  style?: StyleProp<ViewStyle>;
  onPress: () => unknown;
  children?: ReactNode;
}

/** The base of every control: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ role = 'button', style, onPress, ...props }: TouchableProps) {
  // In a browser only buttons answer to the space bar by themselves.
  const spaceBar: object | undefined =
    role === 'button' || props.disabled
      ? undefined
      : {
          onKeyDown(event: KeyboardEvent) {
            if (event.key !== ' ') return;
            event.preventDefault();
            if (!event.repeat) onPress();
          },
        };
  return (
    <Pressable
      {...spaceBar}
      {...props}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
