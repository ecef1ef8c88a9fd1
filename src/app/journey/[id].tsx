export { EpisodeScreen as default } from '../../features/journey/episode-screen';
