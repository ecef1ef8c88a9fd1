export { TriviaScreen as default } from '../../features/trivia/trivia-screen';
