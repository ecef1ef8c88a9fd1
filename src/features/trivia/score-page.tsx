import { router } from 'expo-router';

import { biblePart } from '../../domain/search/bible-parts';
import { QUIZ_LENGTH, scoreOf, type Question, type Quiz } from '../../domain/trivia/quiz';
import { Button } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { Mark } from './mark';

export function ScorePage({ quiz, questions }: { quiz: Quiz; questions: Question[] }) {
  return (
    <Screen
      parent="/trivia"
      eyebrow={biblePart(quiz.part).title}
      title={`${scoreOf(questions, quiz.answers)} of ${QUIZ_LENGTH} right`}
      // No control stands where the last button was, so a repeated tap opens nothing.
      footer={
        <Text variant="caption" centred style={{ paddingVertical: 15 }}>
          Choose a question to read its verse.
        </Text>
      }
    >
      <Button kind="tinted" label="Back to Trivia" onPress={() => router.dismissTo('/trivia')} />
      <Section title="The answers">
        <RowCard>
          {questions.map(({ id, prompt, options, answerIndex, ref }, index) => {
            const right = quiz.answers[index] === answerIndex;
            return (
              <Row
                key={id}
                leading={<Mark right={right} />}
                title={prompt}
                detail={`${options[answerIndex]}\n${right ? 'Right' : 'Missed'} · ${ref}`}
                onPress={() => router.navigate({ pathname: '/passage', params: { ref } })}
              />
            );
          })}
        </RowCard>
      </Section>
    </Screen>
  );
}
