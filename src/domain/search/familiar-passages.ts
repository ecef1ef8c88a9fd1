import { gist } from './match';

/** Passages known by a title or a wording that the Douay-Rheims does not have. */
export const FAMILIAR_PASSAGES: Record<string, string> = {
  'Genesis 1:3': 'let there be light',
  'Genesis 11:1-9': 'tower of Babel',
  'Exodus 3:1-15': 'burning bush',
  'Exodus 20:1-17': 'ten commandments, 10 commandments, decalogue',
  'Exodus 32:1-20': 'golden calf',
  'Deuteronomy 6:4-9': 'Shema',
  'Joshua 1:9': 'be strong and courageous',
  '1 Samuel 17': 'David and Goliath',
  '1 Kings 19:11-13': 'still small voice',
  'Psalm 23': 'Lord is my shepherd, green pastures, valley of the shadow of death',
  'Psalm 46:11': 'be still and know, be still and know that I am God',
  'Psalm 51': 'Miserere',
  'Psalm 130': 'De profundis',
  'Psalm 139:13-14': 'fearfully and wonderfully made',
  'Proverbs 3:5-6': 'trust in the Lord with all your heart',
  'Ecclesiastes 3:1-8': 'time for everything',
  'Isaiah 52:13-53:12': 'suffering servant',
  'Jeremiah 29:11': 'I know the plans, I know the plans I have for you',
  'Matthew 5:3-12': 'beatitudes',
  'Matthew 5-7': 'sermon on the mount',
  'Matthew 5:38-42': 'turn the other cheek',
  'Matthew 6:9-13': 'Lord’s prayer, Lords prayer',
  'Matthew 7:12': 'golden rule',
  'Matthew 14:13-21': 'feeding of the five thousand',
  'Matthew 14:22-33': 'walking on water',
  'Matthew 17:1-9': 'transfiguration',
  'Matthew 25:14-30': 'parable of the talents',
  'Matthew 28:16-20': 'great commission',
  'Mark 12:41-44': 'widow’s mite',
  'Luke 1:26-38': 'annunciation',
  'Luke 1:46-55': 'Magnificat',
  'Luke 1:68-79': 'Benedictus',
  'Luke 2:29-32': 'Nunc dimittis',
  'Luke 10:25-37': 'good Samaritan',
  'Luke 15:11-32': 'prodigal son',
  'Luke 22:14-20': 'last supper',
  'John 2:1-11': 'wedding at Cana, wedding feast at Cana',
  'John 4:4-42': 'woman at the well',
  'John 20:24-29': 'doubting Thomas',
  '1 Corinthians 13': 'love is patient, love is patient love is kind, faith hope and love',
  'Philippians 4:13': 'I can do all things through Christ',
  '1 John 4:7-16': 'God is love',
};

let citations: Map<string, string> | undefined;

export function familiarPassage(typed: string): string | undefined {
  citations ??= new Map(
    Object.entries(FAMILIAR_PASSAGES).flatMap(([citation, names]) =>
      names.split(', ').map((name) => [gist(name), citation] as const),
    ),
  );
  return citations.get(gist(typed));
}
