import { View } from 'react-native';

import { Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';

/** A hairline between two parts, or a gilt band where a section begins. */
export function SectionRule({ title }: { title?: string }) {
  const styles = useStyles();
  if (!title) return <View style={styles.hairline} />;
  return (
    <View style={styles.band}>
      <Text variant="eyebrow" level={2} centred>
        {title}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  hairline: { height: 1, marginTop: 8, marginBottom: 18, backgroundColor: colours.line },
  band: {
    marginTop: 16,
    marginBottom: 20,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colours.gilt,
  },
}));
