const DAY = {
  sky: ['#DCE8E6', '#FCF1D2'],
  far: '#C3D0BE',
  hill: '#B3C797',
  field: '#A2BC83',
  lawn: '#D3DFB0',
  terraces: ['#C8D8A2', '#BCD096'],
  grass: '#8FAE6E',
  cypress: '#4F7353',
  stone: '#F4EAD2',
  mortar: '#C9B991',
  roof: '#B9714C',
  window: '#7A5E3E',
  flagstone: '#EEE7CB',
  ivy: ['#5B8455', '#82A869'],
  water: '#A9CBD0',
};

export type GardenColours = typeof DAY;

const NIGHT: GardenColours = {
  sky: ['#161C2E', '#3A3A45'],
  far: '#2C3840',
  hill: '#283A30',
  field: '#223328',
  lawn: '#222E20',
  terraces: ['#1E2A1D', '#1A251A'],
  grass: '#3C5636',
  cypress: '#16241C',
  stone: '#625D52',
  mortar: '#403C34',
  roof: '#5E3F31',
  window: '#F3CF6E',
  flagstone: '#383D31',
  ivy: ['#27422C', '#3A5C39'],
  water: '#4A6580',
};

export const gardenColours = (dark: boolean) => (dark ? NIGHT : DAY);
