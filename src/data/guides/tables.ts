export interface GuideTables {
  examinationPrompt: { id: string; category: string; text: string };
  massPart: { id: string; position: number; title: string };
}
