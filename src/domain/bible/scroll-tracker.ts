/** A verse that is scrolled to stands this far below the top. */
const HEADROOM = 6;
/** A smaller movement is a slip of the thumb. */
const NUDGE = 24;

interface Viewport {
  offset: number;
  height: number;
  contentHeight: number;
}

/**
 * Follows a person down a chapter. The page is a column of blocks: block 0 is the heading and
 * each verse is one more. `landing` is the block at which it opens.
 */
export function createScrollTracker(verseCount: number, landing: number) {
  const heights = new Array<number>(verseCount + 1).fill(NaN);
  let anchor = landing;
  let lastOffset = 0;
  /** Where the page has stood while being put right. News of these may yet come. */
  let passed: number[] = [];
  /** Whether the person is on the way to the end, as against having been put there. */
  let underWay = landing === 0;
  let finished = false;

  /** NaN until every block above has been measured. */
  const topOf = (block: number) => heights.slice(0, block).reduce((sum, each) => sum + each, 0);

  function blockAt(offset: number): number {
    let bottom = 0;
    const block = heights.findIndex((height) => !((bottom += height) <= offset));
    return block < 0 ? verseCount : block;
  }

  return {
    /** Gives the offset that puts the verse being read back at the top, if this has moved it. */
    measure(block: number, height: number): number | null {
      // A screen that another covers is measured as nothing.
      if (height === 0 || Math.abs(height - (heights[block] ?? NaN)) < 1) return null;
      heights[block] = height;
      if (block >= anchor || Number.isNaN(topOf(anchor))) return null;
      passed.push(lastOffset);
      lastOffset = topOf(anchor) - HEADROOM;
      return lastOffset;
    },

    /** Null unless the person moved the page. `arrives` is true once for each coming to the end. */
    scroll({ height, contentHeight, ...viewport }: Viewport) {
      if (height === 0 || Number.isNaN(topOf(anchor))) return null;
      const clamp = (value: number) => Math.max(0, Math.min(value, contentHeight - height));
      const [from, offset] = [clamp(lastOffset), clamp(viewport.offset)];
      const isAt = (place: number) => Math.abs(offset - clamp(place)) < 2;
      if (!isAt(from) && passed.some(isAt)) return null;
      passed = [];
      if (isAt(from)) return null;

      const hidesEnd = (at: number) => !(at + height >= topOf(verseCount + 1) + NUDGE);
      if (hidesEnd(from) && anchor < verseCount) underWay = true;
      lastOffset = offset;
      anchor = blockAt(offset + NUDGE);

      const arrives = underWay && offset > from && offset > NUDGE && !hidesEnd(offset);
      if (arrives || offset < from) underWay = false;
      finished = arrives || (finished && !hidesEnd(offset));
      return { verseIndex: Math.max(0, anchor - 1), arrives, finished };
    },
  };
}
