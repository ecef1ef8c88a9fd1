import { escapeText } from './entities';

export type Mark = 'strong' | 'em';

/** Twelve levels of lists. Anything deeper is flattened, so that drawing it cannot overflow. */
const DEEPEST = 24;

/** Writes HTML as the editor does: marks within paragraphs, paragraphs within items and quotations. */
export class BodyWriter {
  private readonly parts: string[] = [];
  private readonly blocks: string[] = [];
  private readonly marks: Mark[] = [];
  private inParagraph = false;

  get depth() {
    return this.blocks.length;
  }

  text(text: string, marks: readonly Mark[]) {
    if (this.inParagraph ? text : text.trim()) this.inline(escapeText(text), marks);
  }

  lineBreak(marks: readonly Mark[]) {
    this.inline('<br>', marks);
  }

  beginParagraph() {
    this.beginItem();
    this.parts.push('<p>');
    this.inParagraph = true;
  }

  endParagraph() {
    this.close(this.marks, 0);
    if (this.inParagraph) this.parts.push('</p>');
    this.inParagraph = false;
  }

  /** Outside a list, this only ends the paragraph. */
  beginItem() {
    this.endParagraph();
    const parent = this.blocks[this.depth - 1];
    if (parent === 'ul' || parent === 'ol') this.open(this.blocks, 'li');
  }

  beginBlock(tag: 'ul' | 'ol' | 'blockquote') {
    this.beginItem();
    if (this.depth < DEEPEST) this.open(this.blocks, tag);
  }

  endBlocks(downToDepth: number) {
    this.endParagraph();
    this.close(this.blocks, downToDepth);
  }

  finish(): string {
    this.endBlocks(0);
    return this.parts.join('');
  }

  private inline(html: string, marks: readonly Mark[]) {
    if (!this.inParagraph) this.beginParagraph();
    const firstUnwanted = this.marks.findIndex((mark, index) => mark !== marks[index]);
    if (firstUnwanted >= 0) this.close(this.marks, firstUnwanted);
    for (const mark of marks.slice(this.marks.length)) this.open(this.marks, mark);
    this.parts.push(html);
  }

  private open(stack: string[], tag: string) {
    stack.push(tag);
    this.parts.push(`<${tag}>`);
  }

  private close(stack: string[], downTo: number) {
    while (stack.length > downTo) this.parts.push(`</${stack.pop()}>`);
  }
}
