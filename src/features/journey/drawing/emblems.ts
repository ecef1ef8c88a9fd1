import type { Age } from '../../../domain/journey/episode';
import type { LiturgicalColour } from '../../../domain/liturgy/colour';
import type { Layer } from './figure';
import { boat, calvary, stable } from './gospel-emblems';
import { altar, harp, jericho, lampstand, sinai, temple, tent, tree } from './israel-emblems';

interface Emblem {
  colour: LiturgicalColour;
  /** About 120 points wide and 100 high. */
  draw: () => Layer[];
}

export const EMBLEMS: Record<Age['id'], Emblem> = {
  beginnings: { colour: 'green', draw: tree },
  patriarchs: { colour: 'violet', draw: tent },
  exodus: { colour: 'red', draw: sinai },
  'promised-land': { colour: 'green', draw: jericho },
  kingdom: { colour: 'white', draw: temple },
  prophets: { colour: 'red', draw: altar },
  exile: { colour: 'violet', draw: harp },
  return: { colour: 'rose', draw: lampstand },
  incarnation: { colour: 'white', draw: stable },
  ministry: { colour: 'green', draw: boat },
  'paschal-mystery': { colour: 'red', draw: calvary },
};
