import { View } from 'react-native';

import { Row, type RowProps } from './row';
import { makeStyles } from './theme';

interface Props extends Pick<RowProps, 'title' | 'detail' | 'beside' | 'disabled'> {
  checked: boolean;
  onChange: (checked: boolean) => unknown;
}

export function CheckMark({ checked }: { checked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, checked && styles.on]}>
      {/* Always there, so that ticking needs no new layout. */}
      <View style={[styles.tick, checked && styles.tickOn]} />
    </View>
  );
}

const toggling = ({ checked, onChange, ...row }: Props) => ({
  ...row,
  'aria-label': row.title,
  'aria-checked': checked,
  accessibilityHint: row.detail ?? undefined,
  onPress: () => onChange(!checked),
});

/** A checkbox named by its title. */
export function CheckRow(props: Props) {
  return (
    <Row {...toggling(props)} role="checkbox" leading={<CheckMark checked={props.checked} />} />
  );
}

export function SwitchRow(props: Props) {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, props.checked && styles.on]}>
      <View style={[styles.thumb, props.checked && styles.thumbOn]} />
    </View>
  );
  return <Row {...toggling(props)} role="switch" trailing={track} />;
}

const useStyles = makeStyles(({ colours }) => {
  const ring = { height: 28, borderRadius: 14, borderWidth: 1.5, borderColor: colours.outline };
  return {
    mark: { ...ring, width: 28, alignItems: 'center', justifyContent: 'center' },
    tick: {
      width: 13,
      height: 7,
      marginTop: -3,
      borderLeftWidth: 2,
      borderBottomWidth: 2,
      borderRadius: 1,
      borderColor: 'transparent',
      transform: [{ rotate: '-45deg' }],
    },
    tickOn: { borderColor: colours.onAccent },
    track: { ...ring, width: 48, paddingHorizontal: 3, justifyContent: 'center' },
    on: { borderColor: colours.accent, backgroundColor: colours.accent },
    thumb: { width: 19, height: 19, borderRadius: 10, backgroundColor: colours.outline },
    thumbOn: { alignSelf: 'flex-end', backgroundColor: colours.onAccent },
  };
});
