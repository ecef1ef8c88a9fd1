export type { Citation } from './citation-range';
export { formatCitation } from './format-citation';
export { parseCitation } from './parse-citation';
