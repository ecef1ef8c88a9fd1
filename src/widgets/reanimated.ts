// What needs Reanimated is fetched through this one module. Were two
// dynamic imports to share the library, the web build would load it at start-up.
export { LinePlot } from '../ui/drawings/line-plot';
export { Sway } from '../ui/drawings/sway';
export { VerseSheet } from './verse-sheet/verse-sheet';
