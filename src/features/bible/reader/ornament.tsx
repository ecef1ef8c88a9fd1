import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../../ui/theme';

/** A small cross between two rules, as a printer sets at the head and foot of a chapter. */
export function Ornament() {
  const { gilt } = useTheme().colours;
  return (
    <Svg aria-hidden width={120} height={18} style={{ alignSelf: 'center', marginVertical: 6 }}>
      <Path d="M0 7L46 6.3V7.7ZM120 7L74 6.3V7.7Z" fill={gilt} />
      <Path
        d="M58.7 1H61.3L60.7 6.3L66 5.7V8.3L60.7 7.7L61.4 18H58.6L59.3 7.7L54 8.3V5.7L59.3 6.3Z"
        fill={gilt}
      />
    </Svg>
  );
}
