import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { View } from 'react-native';

import { MASS_SECTIONS, type OrderOfMass } from '../../domain/mass/order';
import { IconButton } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

interface Props {
  order: OrderOfMass;
  onChoose: (partId: string) => void;
}

export function ContentsButton({ order, onChoose }: Props) {
  const [open, setOpen] = useState(false);

  function choose(partId: string) {
    setOpen(false);
    onChoose(partId);
  }

  return (
    <>
      <IconButton
        label="Go to a part"
        icon={List}
        disabled={order.length === 0}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title="Go to a part" onClose={() => setOpen(false)}>
          {order.map(({ id, parts }) => (
            <Section key={id} title={MASS_SECTIONS[id]}>
              <View>
                {parts.map(({ part }) => (
                  <Touchable key={part.id} onPress={() => choose(part.id)}>
                    <Text>{part.title}</Text>
                  </Touchable>
                ))}
              </View>
            </Section>
          ))}
        </Dialog>
      )}
    </>
  );
}
