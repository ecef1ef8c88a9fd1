import ArrowLeft from 'lucide-react-native/icons/arrow-left';

import { Button, IconButton } from '../ui/button';
import { Line } from '../ui/layout';
import { ProgressBar } from '../ui/progress-bar';

interface Props {
  /** From 0. */
  index: number;
  count: number;
  /** In place of "Next" on the last page. */
  lastLabel: string;
  onPrevious?: () => unknown;
  onNext: () => unknown;
}

/** The foot of something that is taken a page at a time. */
export function Pager({ index, count, lastLabel, onPrevious, onNext }: Props) {
  return (
    <>
      <ProgressBar label={`Page ${index + 1} of ${count}`} fraction={(index + 1) / count} />
      <Line gap={8} style={{ marginTop: 4 }}>
        <IconButton
          label="Previous"
          icon={ArrowLeft}
          tone="accent"
          disabled={!onPrevious}
          onPress={() => onPrevious?.()}
        />
        <Button
          label={index === count - 1 ? lastLabel : 'Next'}
          onPress={onNext}
          style={{ flex: 1 }}
        />
      </Line>
    </>
  );
}
