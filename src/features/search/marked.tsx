import { Text as NativeText } from 'react-native';

import { highlight } from '../../domain/search/highlight';
import type { Wanted } from '../../domain/search/query';
import { FONTS } from '../../ui/fonts';
import { makeStyles } from '../../ui/theme';

interface Props {
  text: string;
  wanted: readonly Wanted[];
  face: 'reading' | 'control';
}

/** Stands inside a `Text`, and picks out the words that were searched for. */
export function Marked({ text, wanted, face }: Props) {
  const styles = useStyles();
  return highlight(text, wanted).map((run, index) =>
    run.marked ? (
      <NativeText key={index} style={[styles.mark, styles[face]]}>
        {run.text}
      </NativeText>
    ) : (
      run.text
    ),
  );
}

const useStyles = makeStyles(({ colours }) => ({
  mark: { backgroundColor: colours.highlight, color: colours.text },
  reading: { fontFamily: FONTS.readingBold },
  control: { fontFamily: FONTS.controlMedium },
}));
