import { router } from 'expo-router';
import { useEffect, useRef, type ComponentRef } from 'react';
import { AccessibilityInfo, ScrollView, type HostInstance } from 'react-native';

import {
  LEVEL_NAMES,
  QUIZ_LENGTH,
  quizParams,
  scoreOf,
  type Question,
  type Quiz,
} from '../../domain/trivia/quiz';
import { useMarkQuestionSeenMutation, useSaveAttemptMutation } from '../../state/trivia';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { PageHeading } from '../../ui/page-heading';
import { ProgressBar } from '../../ui/progress-bar';
import { ScreenFrame, useScreenStyles } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TOUCH_TARGET } from '../../ui/theme';
import { Options } from './options';
import { VerseCard } from './verse-card';

/** After an answer the page moves, if it must, until this much of the verse is in view. */
const VERSE_IN_VIEW = 200;

const verdict = ({ options, answerIndex }: Question, chosen: number) =>
  chosen === answerIndex ? 'That is right.' : `Not quite. The answer: ${options[answerIndex]}`;

interface Props {
  quiz: Quiz;
  questions: Question[];
  question: Question;
}

export function QuestionPage({ quiz, questions, question }: Props) {
  const styles = useScreenStyles();
  const [markSeen] = useMarkQuestionSeenMutation();
  const [saveAttempt] = useSaveAttemptMutation();
  const page = useRef<ComponentRef<typeof ScrollView>>(null);
  const heights = useRef({ page: 0, question: 0 });
  const { id, part, answers, step } = quiz;
  const chosen = answers[step];
  const answered = chosen !== undefined;
  const isLast = step === QUIZ_LENGTH - 1;

  // The option that had the keyboard's focus is a button no longer.
  const nextButton = useRef<HostInstance>(null);
  useEffect(() => {
    if (answered) nextButton.current?.focus();
  }, [answered]);

  function choose(option: number) {
    router.setParams(quizParams({ ...quiz, answers: [...answers, option] }));
    AccessibilityInfo.announceForAccessibility(verdict(question, option));
    void markSeen(question.id);
  }

  async function goOn() {
    if (isLast) {
      const { error } = await saveAttempt({ id, part, score: scoreOf(questions, answers) });
      if (error) return;
    }
    router.setParams(quizParams({ ...quiz, step: step + 1 }));
  }

  async function showVerse() {
    const animated = !(await AccessibilityInfo.isReduceMotionEnabled());
    const y = heights.current.question + VERSE_IN_VIEW - heights.current.page;
    if (y > 0) page.current?.scrollTo({ y, animated });
  }

  return (
    <ScreenFrame
      parent="/trivia"
      bar={
        <Text variant="eyebrow" centred style={{ marginRight: TOUCH_TARGET }}>
          Question {step + 1} of {QUIZ_LENGTH} · {LEVEL_NAMES[question.level - 1]}
        </Text>
      }
      footer={
        <>
          <Text role="status" variant="control" centred numberOfLines={2}>
            {answered && verdict(question, chosen)}
          </Text>
          <Button
            ref={nextButton}
            label={isLast ? 'See your score' : 'Next question'}
            disabled={!answered}
            onPress={goOn}
          />
        </>
      }
    >
      <ScrollView
        key={question.id}
        ref={page}
        onLayout={({ nativeEvent }) => (heights.current.page = nativeEvent.layout.height)}
        onContentSizeChange={() => answered && void showVerse()}
        contentContainerStyle={[styles.column, styles.spaced]}
      >
        <Column
          gap={18}
          onLayout={({ nativeEvent }) => (heights.current.question = nativeEvent.layout.height)}
        >
          <ProgressBar label="Questions answered" fraction={answers.length / QUIZ_LENGTH} />
          <PageHeading variant="heading">{question.prompt}</PageHeading>
          <Options question={question} chosen={chosen} onChoose={choose} />
        </Column>
        {answered && <VerseCard citation={question.ref} />}
      </ScrollView>
    </ScreenFrame>
  );
}
