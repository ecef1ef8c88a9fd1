interface Credit {
  title: string;
  detail: string;
}

export const CREDITS: Record<string, Credit[]> = {
  'Scripture and commentaries': [
    {
      title: 'The Douay-Rheims Bible',
      detail:
        'Bishop Challoner’s revision, 1749–52. Public domain. From Project Gutenberg’s eBook 1581, as prepared in AlvaroBalbin/catena.',
    },
    {
      title: 'Challoner’s notes and summaries',
      detail: 'Public domain. Transcribed by BibleCorps, whose text also supplies Psalm 10.',
    },
    {
      title: 'Haydock’s commentary',
      detail:
        'Father George Leo Haydock, 1811–14, in the printing of 1883. Public domain. From the transcription in cmahte/ENG-B-Haydock1883-pd-PSFM.',
    },
    {
      title: 'The Catena Aurea',
      detail:
        'Saint Thomas Aquinas, in the Oxford translation of 1841–45. Public domain. From the Historical Christian Faith Writings Database, with Matthew 15 from Geremia/AquinasOperaOmnia.',
    },
  ],
  'Calendar and readings': [
    {
      title: 'The liturgical calendar',
      detail:
        'Computed with romcal (MIT licence), with corrections. Your diocese may keep feasts of its own.',
    },
    {
      title: 'The lectionary’s citations',
      detail:
        'From the tables of Father Felix Just, S.J., as held in v-bible/liturgical-calendar-generator (CC BY-NC-SA). Checked against jayarathina/Tamil-Catholic-Lectionary and the pages of the United States Conference of Catholic Bishops, and corrected by an AI model.',
    },
    {
      title: 'Modern and Douay verse numbers',
      detail:
        'From the Vulgate mappings of the Copenhagen Alliance (CC BY-SA) and STEPBible (CC BY), corrected by an AI model.',
    },
  ],
  'The Mass guide': [
    {
      title: 'The Roman Missal',
      detail:
        'The people’s short responses, the ministers’ cues and the opening words of longer texts are from the English translation of The Roman Missal © 2010, International Commission on English in the Liturgy Corporation (ICEL). All rights reserved.',
    },
  ],
  'Type and icons': [
    {
      title: 'EB Garamond, Literata and Inter',
      detail:
        'By Georg Duffner and Octavio Pardo, by TypeTogether, and by Rasmus Andersson. SIL Open Font License 1.1.',
    },
    { title: 'Lucide', detail: 'Icons by the Lucide contributors. ISC licence.' },
  ],
};
