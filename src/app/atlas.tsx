export { AtlasScreen as default } from '../features/bible/atlas-screen';
