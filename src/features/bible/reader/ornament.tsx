import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../../ui/theme';

/** A small cross between two rules, as a printer sets at the head and foot of a chapter. */
export function Ornament() {
  const { gilt } = useTheme().colours;
  return (
    <Svg aria-hidden width={120} height={14} style={{ alignSelf: 'center', marginVertical: 8 }}>
      <Path d="M0 7L46 6.3V7.7ZM120 7L74 6.3V7.7Z" fill={gilt} />
      <Path
        d="M57.6 1H62.4L60.7 6.3L66 4.6V9.4L60.7 7.7L62.4 13H57.6L59.3 7.7L54 9.4V4.6L59.3 6.3Z"
        fill={gilt}
      />
    </Svg>
  );
}
