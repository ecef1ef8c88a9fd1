const ENTITIES = [
  ['&', '&amp;'],
  ['<', '&lt;'],
  ['>', '&gt;'],
  ['\u00a0', '&nbsp;'],
] as const;

export const escapeText = (text: string) =>
  ENTITIES.reduce((html, [character, entity]) => html.replaceAll(character, entity), text);

export const unescapeText = (html: string) =>
  ENTITIES.reduceRight((text, [character, entity]) => text.replaceAll(entity, character), html);
