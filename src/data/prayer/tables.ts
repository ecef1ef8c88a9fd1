import type { Paragraph, Prayer, Source } from '../../domain/prayer/prayer';
import type { Mysteries, Mystery } from '../../domain/rosary/mysteries';

/** A stored paragraph may stand for another prayer, by its id, or for Scripture, by its citation. */
export interface Block {
  kind: Exclude<Paragraph['kind'], 'citation'> | 'prayer';
  text: string;
}

export interface StoredWording {
  english: Block[];
  latin: Block[] | null;
}

/** A prayer that belongs to one chaplet, and is not in the prayer book. */
export interface OwnPrayer {
  id: string;
  title: string;
  wording: StoredWording;
}

interface SearchIndex {
  rowid: number;
  title: string;
  text: string;
}

export interface PrayerTables {
  /** `wording` is a `StoredWording` as JSON. */
  prayers: Omit<Prayer, 'wording'> & {
    position: number;
    wording: string;
    inEasterTime: string | null;
  };
  prayerSearch: SearchIndex;
  /** `beadOrder` is a `BeadOrder` and `ownPrayers` a list of `OwnPrayer`, as JSON. */
  chaplets: {
    position: number;
    id: string;
    title: string;
    summary: string;
    about: string;
    source: Source;
    note: string | null;
    beadOrder: string;
    ownPrayers: string;
  };
  chapletSearch: SearchIndex;
  mysteries: Mystery & { mysteries: Mysteries; number: number };
}
