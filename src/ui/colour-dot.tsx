import { View } from 'react-native';

import type { LiturgicalColour } from '../domain/liturgy/colour';
import { useTheme } from './theme';

/** White is an open ring. The colour's name always stands beside it in words. */
export function ColourDot({ colour, size = 10 }: { colour: LiturgicalColour; size?: number }) {
  const ink = useTheme().colours.liturgical[colour];
  const backgroundColor = colour === 'white' ? '#FFFFFF' : ink;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size,
        borderWidth: 1,
        borderColor: ink,
        backgroundColor,
      }}
    />
  );
}
