import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../ui/theme';

/** A church door ajar, with light falling across the step. */
export function OpenDoor() {
  const { gilt, highlight, well, outline } = useTheme().colours;
  return (
    <Svg aria-hidden width={72} height={96} viewBox="0 0 72 96" fill="none">
      <Path d="M31 78H54L70 95H22Z" fill={gilt} opacity={0.2} />
      <Path d="M18 78V42a18 18 0 0 1 36 0V78Z" fill={highlight} />
      <Path d="M18 78V42a18 18 0 0 1 36 0V78Z" fill={gilt} opacity={0.35} />
      <Path d="M18 78V42Q19 31 31 29V73Z" fill={well} stroke={outline} strokeLinejoin="round" />
      <Circle cx={27.5} cy={55} r={1.3} fill={outline} />
      <Path
        d="M18 78V42a18 18 0 0 1 36 0V78M12 78V42a24 24 0 0 1 48 0V78M6 78H66M36 18V3M31 8H41"
        stroke={gilt}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
    </Svg>
  );
}
