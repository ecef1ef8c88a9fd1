// Unicode decomposition leaves these whole.
const PLAIN_FORMS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ß: 'ss',
  '‘': "'",
  '’': "'",
  ʼ: "'",
};

/** Text as a plain keyboard would type it: "Thérèse" is "therese", and "Ælred" is "aelred". */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, (character) => PLAIN_FORMS[character] ?? character);
}
