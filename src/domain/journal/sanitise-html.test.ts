import * as fc from 'fast-check';

import { journalText } from './journal-text';
import { sanitiseHtml } from './sanitise-html';

const OWN_TAGS = /<\/?(p|strong|em|ul|ol|li|blockquote)>|<br>/g;
const SHOWN = 'p br strong b em i ul ol li blockquote div h1 a img span table tr td'.split(' ');
const UNSEEN = 'script style svg math template textarea plaintext select form'.split(' ');

const tags = (names) =>
  fc
    .tuple(
      fc.constantFrom('<', '</'),
      fc.constantFrom(...names),
      fc.constantFrom('>', '/>', ' class="a">', ' onclick="run()">'),
    )
    .map((parts) => parts.join(''));

const soupOf = (...pieces) => fc.array(fc.oneof(...pieces), { maxLength: 80, size: 'max' });

const anyHtml = soupOf(
  { arbitrary: tags(SHOWN), weight: 12 },
  tags(UNSEEN),
  fc.constantFrom('<', '>', '&', '&lt;', '&nbsp;', '&#0;', '<!--', '-->', ' ', '\r\n', '\0', '"'),
  fc.string({ unit: 'binary', maxLength: 4 }),
).map((pieces) => pieces.join(''));

describe('sanitiseHtml', () => {
  it.each([
    '<p>Be <strong>not <em>afraid</em></strong><em>,</em> he said.<br>Amen</p><p></p>',
    '<ul><li><p>One</p><ol><li><p>Two</p></li></ol></li></ul>',
    '<blockquote><p>  1 &lt; 2 &amp;&nbsp;Thérèse</p></blockquote>',
  ])('leaves the editor’s own %s alone', (html) => {
    expect(sanitiseHtml(html)).toBe(html);
  });

  it.each([
    ['<P style="color:red" onclick="run()">Hello</P>', '<p>Hello</p>'],
    ['<p>A<script>run()</script><style>p{}</style>men</p>', '<p>Amen</p>'],
    ['<p><img src="/a.png" onerror="run()"><a href="/b">A link</a></p>', '<p>A link</p>'],
    ['<h1>Lent</h1>\n<div><b>Day</b> one</div>', '<p>Lent</p><p><strong>Day</strong> one</p>'],
    ['<ul>Loose</ul><li>Stray', '<ul><li><p>Loose</p></li></ul><p>Stray</p>'],
    ['&lt;script&gt;', '<p>&lt;script&gt;</p>'],
  ])('rewrites %s', (html, clean) => {
    expect(sanitiseHtml(html)).toBe(clean);
  });

  it('writes only its own tags, and changes nothing the second time', async () => {
    await fc.assert(
      fc.property(anyHtml, (html) => {
        const clean = sanitiseHtml(html);
        expect(clean.replace(OWN_TAGS, '')).not.toMatch(/[<>]/);
        expect(sanitiseHtml(clean)).toBe(clean);
      }),
      { numRuns: 1000 },
    );
  });

  it('keeps every word, in order', async () => {
    await fc.assert(
      fc.property(soupOf(tags(SHOWN), fc.stringMatching(/^[a-z]{1,5}$/)), (pieces) => {
        const { folded } = journalText(sanitiseHtml(pieces.join('')));
        expect(folded.replaceAll(' ', '')).toBe(pieces.filter((one) => one[0] !== '<').join(''));
      }),
    );
  });

  it.each(['<blockquote>', '<ul><li>', '<b><i>', '<div>'])('flattens 50,000 of %s', (tag) => {
    const clean = sanitiseHtml(`${tag.repeat(50_000)}Deep`);
    expect(clean).toContain('Deep');
    expect(clean.length).toBeLessThan(1000);
    expect(sanitiseHtml(clean)).toBe(clean);
  });
});

describe('journalText', () => {
  it('parts lines but not marks, and folds for search', () => {
    expect(journalText('<p>Saint<br>Thé<em>rèse</em></p><p>&amp; the Lord’s</p>')).toEqual({
      excerpt: 'Saint Thérèse & the Lord’s',
      folded: "saint therese & the lord's",
    });
  });

  it('gives back text that looks like markup as it was typed', () => {
    expect(journalText('<p>&lt;em&gt; &amp;lt;</p>').excerpt).toBe('<em> &lt;');
  });

  it('shortens the excerpt between characters, and searches everything', () => {
    const { excerpt, folded } = journalText(`<p>a${'𝔸'.repeat(500)} amen</p>`);
    expect(excerpt).toMatch(/^a𝔸{119}…$/u);
    expect(folded).toMatch(/amen$/);
  });
});
