export { ChapletPlayerScreen as default } from '../../../features/beads/player-screens';
