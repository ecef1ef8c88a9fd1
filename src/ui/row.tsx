import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type Glyph } from './icon';
import { Column, Line } from './layout';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface RowProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  title: string;
  detail?: string | null;
  icon?: Glyph;
  /** Drawn inside the row's own target, before and after the words. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Other controls, beside the row's target and not within it. */
  beside?: ReactNode;
  onPress?: () => unknown;
}

/** A line of a list. If it only leads somewhere, it ends in a chevron. */
export function Row({
  title,
  detail,
  icon,
  leading,
  trailing,
  beside,
  onPress,
  style,
  ...props
}: RowProps) {
  const detailId = useId();
  const leadsOn = onPress && !props.role && !trailing && !beside;
  const body = (
    <Line gap={14} style={styles.body}>
      {icon ? <Icon glyph={icon} tone="accent" /> : leading}
      <Column fill gap={0}>
        <Text variant="label">{title}</Text>
        {detail ? (
          <Text id={detailId} variant="caption">
            {detail}
          </Text>
        ) : null}
      </Column>
      {leadsOn ? <Icon glyph={ChevronRight} tone="quiet" size={18} /> : trailing}
    </Line>
  );
  return (
    <Line gap={4} style={style}>
      {onPress ? (
        <Touchable
          // A label hides the detail from a browser's screen reader, which takes no hint.
          aria-describedby={detail && props['aria-label'] ? detailId : undefined}
          {...props}
          onPress={onPress}
          style={styles.target}
        >
          {body}
        </Touchable>
      ) : (
        <Column fill>{body}</Column>
      )}
      {beside}
    </Line>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, minWidth: 0 },
  body: { minHeight: 56, paddingVertical: 10 },
});
