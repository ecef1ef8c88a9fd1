export interface StudyTables {
  commentary: {
    id: number;
    source: 'catena' | 'haydock' | 'challoner';
    firstKey: number;
    lastKey: number;
    text: string;
  };
}
