import { View } from 'react-native';

import type { Attempt } from '../../data/library/trivia';
import { formatDate } from '../../domain/day-format';
import { formatCount } from '../../domain/plural';
import { biblePart } from '../../domain/search/bible-parts';
import { QUIZ_LENGTH } from '../../domain/trivia/quiz';
import { Column, Line } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { CARD_RADIUS, makeStyles } from '../../ui/theme';

export function ScoreSummary({ attempts }: { attempts: Attempt[] }) {
  const styles = useStyles();
  if (attempts.length === 0) {
    return <Text tone="quiet">Finish a quiz, and its score will be kept here.</Text>;
  }
  const total = attempts.reduce((sum, { score }) => sum + score, 0);
  const figures = {
    [attempts.length === 1 ? 'Quiz' : 'Quizzes']: formatCount(attempts.length),
    Average: Math.round((total / attempts.length) * 10) / 10,
    Best: attempts.reduce((best, { score }) => Math.max(best, score), 0),
  };
  return (
    <Line wrap gap={8} style={styles.figures}>
      {Object.entries(figures).map(([name, figure]) => (
        <Column key={name} accessible gap={0} style={styles.figure}>
          <Text variant="title" tone="accent">
            {figure}
          </Text>
          <Text variant="caption" tone="text">
            {name}
          </Text>
        </Column>
      ))}
    </Line>
  );
}

export function AttemptRow({ day, section, score }: Attempt) {
  return (
    <Row
      title={formatDate(day)}
      detail={biblePart(section).title}
      trailing={
        <Column gap={4} style={useStyles().score}>
          <Text variant="control" centred>
            {score} of {QUIZ_LENGTH}
          </Text>
          <View aria-hidden>
            <ProgressBar label="Score" fraction={score / QUIZ_LENGTH} />
          </View>
        </Column>
      }
    />
  );
}

const useStyles = makeStyles(({ colours }) => ({
  figures: { padding: 10, borderRadius: CARD_RADIUS, backgroundColor: colours.wash },
  figure: { flexGrow: 1, alignItems: 'center' },
  score: { minWidth: 72 },
}));
