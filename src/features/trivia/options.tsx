import { View } from 'react-native';

import type { Question } from '../../domain/trivia/quiz';
import { Column, Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CARD_RADIUS, makeStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { Mark } from './mark';

interface Props {
  question: Question;
  chosen: number | undefined;
  onChoose: (option: number) => void;
}

export function Options({ question, chosen, onChoose }: Props) {
  const styles = useStyles();
  const answered = chosen !== undefined;
  return (
    <Column role="group" aria-label="Answers" gap={8}>
      {question.options.map((option, index) => {
        const right = index === question.answerIndex;
        const marked = answered && (right || index === chosen);
        const face = (
          <Line>
            {marked ? (
              <Mark right={right} />
            ) : (
              <Text variant="heading" tone="quiet" centred style={styles.letter}>
                {'ABCD'[index]}
              </Text>
            )}
            <Column fill gap={0}>
              <Text variant="label" tone={answered && !marked ? 'quiet' : 'text'}>
                {option}
              </Text>
              {marked && (
                <Text variant="small" tone="text">
                  {right ? 'The right answer' : 'Your answer'}
                </Text>
              )}
            </Column>
          </Line>
        );
        return answered ? (
          <View
            key={option}
            accessible
            style={[styles.option, marked && (right ? styles.right : styles.wrong)]}
          >
            {face}
          </View>
        ) : (
          <Touchable key={option} onPress={() => onChoose(index)} style={styles.option}>
            {face}
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  option: {
    minHeight: 58,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  letter: { minWidth: 26 },
  right: { borderColor: colours.liturgical.green, backgroundColor: colours.washes.green },
  wrong: { borderColor: colours.danger },
}));
