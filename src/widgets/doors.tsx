import { router, type Href } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Card } from '../ui/card';
import { Icon, type Glyph } from '../ui/icon';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';
import { Grid } from './grid';

interface Door {
  icon: Glyph;
  title: string;
  detail: string;
  href: Href;
}

/** Where a tab leads, two to a line. */
export function Doors({ doors }: { doors: Door[] }) {
  return (
    <Grid cellWidth={130} maxColumns={2} gap={12}>
      {doors.map(({ icon, title, detail, href }) => (
        <Card key={title} onPress={() => router.navigate(href)} style={styles.door}>
          <Icon glyph={icon} tone="accent" />
          <Column gap={2}>
            <Text variant="label">{title}</Text>
            <Text variant="small">{detail}</Text>
          </Column>
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  door: { flexGrow: 1, justifyContent: 'flex-start', paddingHorizontal: 14 },
});
