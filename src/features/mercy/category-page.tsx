import { View } from 'react-native';

import type { Category, Prompt } from '../../domain/mercy/examination';
import { useExamination } from '../../state/mercy';
import { RowCard } from '../../ui/card';
import { CheckMark } from '../../ui/check-row';
import { Column, Line } from '../../ui/layout';
import { ScreenTitle } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CARD_RADIUS, makeStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface PromptProps {
  prompt: Prompt;
  checked: boolean;
  onPress: () => unknown;
}

/** A whole sentence, so it is set as prose and not as a control's label. */
function PromptRow({ prompt: { text, note }, checked, onPress }: PromptProps) {
  return (
    <Touchable role="checkbox" aria-checked={checked} onPress={onPress}>
      <Line gap={14} style={useStyles().prompt}>
        <CheckMark checked={checked} />
        <Column fill gap={4}>
          <Text variant="subtitle" tone="text">
            {text}
          </Text>
          {note ? <Text variant="caption">{note}</Text> : null}
        </Column>
      </Line>
    </Touchable>
  );
}

export function CategoryPage({ category }: { category: Category }) {
  const { marked, toggle } = useExamination();
  return (
    <>
      <ScreenTitle title={category.title} subtitle={category.introduction} />
      <View style={useStyles().care}>
        <Text variant="caption" tone="text">
          {category.care}
        </Text>
      </View>
      <RowCard>
        {category.prompts.map((prompt) => (
          <PromptRow
            key={prompt.id}
            prompt={prompt}
            checked={marked.includes(prompt.id)}
            onPress={() => toggle(prompt.id)}
          />
        ))}
      </RowCard>
    </>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  care: {
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: CARD_RADIUS,
    backgroundColor: colours.wash,
  },
  prompt: { paddingVertical: 14 },
}));
