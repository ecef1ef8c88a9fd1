import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useRef, useState } from 'react';

import { BIBLE_PARTS, biblePart } from '../../domain/search/bible-parts';
import { LEVEL_NAMES, quizParams } from '../../domain/trivia/quiz';
import { useDrawQuizMutation } from '../../state/trivia';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Choices, Segmented } from '../../ui/choices';
import { Dialog } from '../../ui/dialog';
import { Row } from '../../ui/row';

export function NewQuiz() {
  const [part, setPart] = useState('all');
  const [level, setLevel] = useState<number | null>(null);
  const [choosingPart, setChoosingPart] = useState(false);
  const [drawQuiz, { isLoading }] = useDrawQuizMutation();
  const isDrawing = useRef(false);

  async function begin() {
    if (isDrawing.current) return;
    isDrawing.current = true;
    const { data: quiz } = await drawQuiz({ part, level });
    if (quiz) router.push({ pathname: '/trivia/[id]', params: quizParams(quiz) });
    isDrawing.current = false;
  }

  function choosePart(id: string) {
    setPart(id);
    setChoosingPart(false);
  }

  return (
    <Card style={{ gap: 12, paddingTop: 4, paddingBottom: 16 }}>
      <Row
        icon={BookOpen}
        title={biblePart(part).title}
        detail="Choose a part of the Bible"
        onPress={() => setChoosingPart(true)}
      />
      <Segmented
        label="Level"
        options={[
          { value: null, label: 'Mixed' },
          ...LEVEL_NAMES.map((label, index) => ({ value: index + 1, label })),
        ]}
        value={level}
        onChange={setLevel}
      />
      <Button label="Begin a quiz" disabled={isLoading} onPress={begin} />
      {choosingPart && (
        <Dialog title="Part of the Bible" onClose={() => setChoosingPart(false)}>
          <Choices
            label="Part of the Bible"
            options={BIBLE_PARTS.map(({ id, title }) => ({ value: id, label: title }))}
            value={part}
            onChange={choosePart}
          />
        </Dialog>
      )}
    </Card>
  );
}
