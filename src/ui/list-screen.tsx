import type { FlashListProps } from '@shopify/flash-list';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from './layout';
import { LongList } from './long-list';
import { ScreenFrame, ScreenTitle, useScreenStyles, type Screen } from './screen';

type Props<Item> = Omit<ComponentProps<typeof Screen>, 'children'> & {
  /** Scrolls with the title, above the items. */
  children?: ReactNode;
  list: FlashListProps<Item>;
};

/** `Screen` for a list that may be very long: only the items in view are drawn. */
export function ListScreen<Item>({
  title,
  eyebrow,
  subtitle,
  children,
  list,
  ...frame
}: Props<Item>) {
  const styles = useScreenStyles();
  return (
    <ScreenFrame {...frame}>
      <View style={styles.listColumn}>
        <LongList
          ListHeaderComponent={
            <Column style={{ paddingTop: 2, paddingBottom: 8 }}>
              <ScreenTitle title={title} eyebrow={eyebrow} subtitle={subtitle} />
              {children}
            </Column>
          }
          {...list}
        />
      </View>
    </ScreenFrame>
  );
}
