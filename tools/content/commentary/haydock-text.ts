import { joinParagraphs, typeset } from './paragraphs';

const SUB_NOTE = / ?\{(.*?)\|\}/g;
const REFERENCE_MARKS = '†‡§';

/** Hyphens after a finished sentence part one author from the next. Elsewhere they are a dash. */
const NEXT_AUTHOR = / --- (?![a-z])|(?<=[.)\]?!]"?) ?-{2,4} ?(?=["([]?[A-Z])/;

const referenceMark = (index: number) =>
  REFERENCE_MARKS.charAt(index % 3).repeat(Math.floor(index / 3) + 1);

const withoutMarkup = (usfm: string) =>
  usfm
    .replace('B\\but', 'But')
    // Romans 4:5 breaks off and begins again.
    .replace(/^\\ft [^\\]*\\f\* \+ \\fr 4:5/, '')
    .replace(/\\f\*(?:iqt|qa|q)\b|\\(?:fqa|iqt)\*|\\f \+ \\fr 0:0|\\f[kt]/g, ' ')
    .replace(/\\+f\**|f\*$/g, '')
    .replace(/p style="[^"]*"p&gt;|_{2,}|(?<=\S)\[\d\]/g, '')
    // The catchword "I." was taken for a Roman numeral.
    .replace(/(?<=^\s*|--- )1:(?=[A-Z])/g, 'I. ')
    .replace(/ ?∫ ?/g, ' / ')
    .replace(/(?<=[a-z]\.)\[(?=[A-Z])/g, ' [');

/** A note in paragraphs, with its sub-notes gathered at its foot under printers' marks. */
export function haydockText(usfm: string): string {
  const subNotes: string[] = [];
  const body = withoutMarkup(usfm)
    // The verse's other number, in the four psalms that the Hebrew divides differently.
    .replace(/^\s*\[?or \d+\.\]?/, '')
    .replace(SUB_NOTE, (_, subNote: string) => {
      const mark = referenceMark(subNotes.length);
      subNotes.push(`${mark} ${subNote}`);
      return mark;
    })
    .replace(/([†‡§])(?=\w)/g, '$1 ')
    .replace('}', '')
    .replace(/^\s*about the year/, 'About the year');
  return joinParagraphs([...body.split(NEXT_AUTHOR), ...subNotes].map(typeset));
}
