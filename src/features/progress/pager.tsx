import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { IconButton } from '../../ui/button';
import { Column, Line } from '../../ui/layout';
import { Text } from '../../ui/text';

/** False where there is nothing further. */
type Turn = false | (() => void);

interface Props {
  /** Completes the arrows' names: "Earlier month". */
  noun: string;
  title?: string;
  detail: string;
  onEarlier: Turn;
  onLater: Turn;
}

const arrow = (turn: Turn) => ({ disabled: !turn, onPress: () => turn && turn() });

export function Pager({ noun, title, detail, onEarlier, onLater }: Props) {
  return (
    <Line gap={0}>
      <IconButton label={`Earlier ${noun}`} icon={ChevronLeft} {...arrow(onEarlier)} />
      <Column fill gap={0} aria-live="polite">
        {title ? (
          <Text variant="heading" centred>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" centred>
          {detail}
        </Text>
      </Column>
      <IconButton label={`Later ${noun}`} icon={ChevronRight} {...arrow(onLater)} />
    </Line>
  );
}
