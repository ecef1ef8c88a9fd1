import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type Glyph } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { makeStyles } from './theme';

interface Props {
  icon?: Glyph;
  title: string;
  message?: string;
  /** Where this is the whole page. */
  level?: 1;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, level, children }: Props) {
  const styles = useStyles();
  return (
    <Column gap={10} style={styles.state}>
      {icon && (
        <View style={styles.halo}>
          <Icon glyph={icon} tone="accent" size={26} />
        </View>
      )}
      <Text variant="heading" level={level} centred>
        {title}
      </Text>
      {message ? (
        <Text tone="quiet" centred>
          {message}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  state: { alignItems: 'center', paddingVertical: 20, paddingHorizontal: 8 },
  halo: { padding: 15, borderRadius: 28, backgroundColor: colours.wash },
}));
