import { useState } from 'react';

import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles, TOUCH_TARGET } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface Props {
  by: 'letter' | 'month';
  headings: string[];
  onJump: (heading: string) => void;
}

/** A grid, since 26 targets that a thumb can hit do not fit down the side of a phone. */
export function JumpButton({ by, headings, onJump }: Props) {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  // Short, to leave the title its room in large text.
  const names = by === 'letter' ? { label: 'A–Z', 'aria-label': 'A–Z index' } : { label: 'Months' };

  function jump(heading: string) {
    setOpen(false);
    onJump(heading);
  }

  return (
    <>
      <Button kind="plain" {...names} onPress={() => setOpen(true)} style={styles.button} />
      {open && (
        <Dialog title={`Go to a ${by}`} onClose={() => setOpen(false)}>
          <Line wrap gap={0}>
            {headings.map((heading) => (
              <Touchable key={heading} onPress={() => jump(heading)} style={styles[by]}>
                <Text variant="heading" centred style={styles.face}>
                  {heading}
                </Text>
              </Touchable>
            ))}
          </Line>
        </Dialog>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  button: { paddingHorizontal: 12 },
  letter: { width: '20%', minWidth: TOUCH_TARGET, padding: 3 },
  month: { flexGrow: 1, minWidth: '50%', padding: 3 },
  face: {
    paddingVertical: 10,
    borderRadius: 12,
    overflow: 'hidden',
    backgroundColor: colours.wash,
  },
}));
