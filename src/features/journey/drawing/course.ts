/** The height of an episode's row, unless its words need more. */
export const ROW_HEIGHT = 96;
/** The road before an age's first row, and after its last. */
export const LEAD = ROW_HEIGHT / 2;
export const ROAD_WIDTH = 18;

const MARGIN = 42;
const WIDEST_SWING = 150;
const NARROW_SWING = 7;
/** Three episodes to each bend, so that none falls where the road crosses the page's middle. */
const TURN = Math.PI / 3;

/** A cosine wave down the page. It leaves an age's picture at step 0, and each episode is a step. */
export interface Course {
  width: number;
  middle: number;
  /** Negative when the road sets out from the left. */
  swing: number;
  /** Otherwise the road keeps to the left edge, and leaves the page to the words. */
  wide: boolean;
}

export function courseOf(width: number, textScale: number, fromLeft: boolean): Course {
  const wide = width / textScale >= 275;
  const swing = wide ? Math.min(WIDEST_SWING, width / 2 - MARGIN) : NARROW_SWING;
  return { width, wide, middle: wide ? width / 2 : 32, swing: fromLeft ? -swing : swing };
}

export const xAt = ({ middle, swing }: Course, step: number) =>
  middle + swing * Math.cos(step * TURN);

/** Where the road cuts across the page beside a row, so that its words can stand clear. */
export const crossingAt = ({ wide }: Course, step: number) =>
  wide ? ([undefined, 'below', 'above'] as const)[step % 3] : undefined;

/** The stretch that leads to each row's middle, and a last one that leads on to the next age. */
export function layRoad(course: Course, rowHeights: number[]) {
  let top = LEAD;
  const middles = rowHeights.map((height) => (top += height) - height / 2);
  const height = top + LEAD;
  const lean = (step: number) => (-course.swing * TURN * Math.sin(step * TURN)) / ROW_HEIGHT;

  const stretches = [...middles, height].map((y, step) => {
    const [fromX, fromY, x] = [xAt(course, step), middles[step - 1] ?? 0, xAt(course, step + 1)];
    const reach = ROW_HEIGHT / 3;
    const leaving = `${fromX + lean(step) * reach} ${fromY + reach}`;
    const arriving = `${x - lean(step + 1) * reach} ${y - reach}`;
    // The last stretch runs off the foot of the drawing, as if under the next picture.
    const onward = y === height ? `l${lean(step + 1) * ROAD_WIDTH} ${ROAD_WIDTH}` : '';
    return { x, y, path: `M${fromX} ${fromY}C${leaving} ${arriving} ${x} ${y}${onward}` };
  });
  return { height, stretches };
}
