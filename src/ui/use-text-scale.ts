import { useWindowDimensions } from 'react-native';

import { useTheme } from './theme';

/** How much larger than usual text is drawn, by the app's setting and the phone's together. */
export const useTextScale = () => useTheme().textScale * useWindowDimensions().fontScale;
