import { Path } from 'react-native-svg';

import type { Layer } from './geometry';

export function Layers({ layers }: { layers: readonly Layer[] }) {
  return layers.map((layer, index) =>
    layer.d ? (
      <Path key={index} fill="none" strokeLinecap="round" strokeLinejoin="round" {...layer} />
    ) : null,
  );
}
