import { Parser } from 'htmlparser2';

import { BodyWriter, type Mark } from './body-writer';

/** What these hold is code or furniture, never the person's words. */
const UNSEEN =
  /^(script|style|title|template|iframe|object|noscript|noembed|noframes|svg|math|select)$/;

const ENDS_A_LINE =
  /^(p|ul|ol|li|blockquote|div|h[1-6]|hr|pre|table|caption|t[rdh]|d[ltd]|section|article|aside|header|footer|figure|figcaption|address|summary)$/;

function markOf(tag: string): Mark | undefined {
  if (tag === 'strong' || tag === 'b') return 'strong';
  return tag === 'em' || tag === 'i' ? 'em' : undefined;
}

/**
 * Rewrites any HTML with only p, br, strong, em, ul, ol, li and blockquote, and no attributes.
 * No markup is copied from the input. The words inside other tags are kept.
 */
export function sanitiseHtml(html: string): string {
  const body = new BodyWriter();
  const depths: number[] = [];
  const openMarks = { strong: 0, em: 0 };
  const marks = () => (['strong', 'em'] as const).filter((mark) => openMarks[mark] > 0);
  let unseen = 0;

  new Parser({
    onopentagname(tag) {
      const mark = markOf(tag);
      depths.push(body.depth);
      if (unseen > 0 || UNSEEN.test(tag)) unseen += 1;
      else if (mark) openMarks[mark] += 1;
      else if (tag === 'br') body.lineBreak(marks());
      else if (tag === 'p') body.beginParagraph();
      else if (tag === 'li') body.beginItem();
      else if (tag === 'ul' || tag === 'ol' || tag === 'blockquote') body.beginBlock(tag);
      else if (ENDS_A_LINE.test(tag)) body.endParagraph();
    },
    onclosetag(tag) {
      const mark = markOf(tag);
      const depth = depths.pop() ?? 0;
      if (unseen > 0) unseen -= 1;
      else if (mark) openMarks[mark] -= 1;
      else if (ENDS_A_LINE.test(tag)) body.endBlocks(depth);
    },
    ontext(text) {
      // SQLite's text functions stop at a NUL.
      if (unseen === 0) body.text(text.replaceAll('\0', ''), marks());
    },
  }).end(html);

  return body.finish();
}
