export { QuizScreen as default } from '../../features/trivia/quiz-screen';
