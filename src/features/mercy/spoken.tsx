import type { ReactNode } from 'react';

import { Column } from '../../ui/layout';
import { makeStyles } from '../../ui/theme';

/** Sets the words that the person says apart from the advice around them. */
export function Spoken({ children }: { children: ReactNode }) {
  return <Column style={useStyles().spoken}>{children}</Column>;
}

const useStyles = makeStyles(({ colours }) => ({
  spoken: { paddingLeft: 14, borderLeftWidth: 2, borderLeftColor: colours.gilt },
}));
