export interface PrayerTables {
  prayer: { id: string; title: string; source: 'traditional' | 'original'; text: string };
}
