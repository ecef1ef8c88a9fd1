import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';

import { parseQuiz } from '../../domain/trivia/quiz';
import { useQuestionsQuery } from '../../state/trivia';
import { NotFound } from '../../ui/not-found';
import { Found } from '../../widgets/found';
import { QuestionPage } from './question-page';
import { ScorePage } from './score-page';

export function QuizScreen() {
  const quiz = parseQuiz(useLocalSearchParams());
  const query = useQuestionsQuery(quiz?.questionIds ?? skipToken);
  if (!quiz) return <NotFound what="quiz" parent="/trivia" />;
  return (
    <Found what="quiz" parent="/trivia" query={query}>
      {(questions) => {
        const question = questions[quiz.step];
        return question ? (
          <QuestionPage quiz={quiz} questions={questions} question={question} />
        ) : (
          <ScorePage quiz={quiz} questions={questions} />
        );
      }}
    </Found>
  );
}
