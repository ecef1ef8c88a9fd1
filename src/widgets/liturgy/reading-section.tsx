import { useMemo, useState } from 'react';

import type { Reading } from '../../domain/liturgy/mass';
import { nameOptions } from '../../domain/liturgy/reading-options';
import { Button } from '../../ui/button';
import { Choices } from '../../ui/choices';
import { Dialog } from '../../ui/dialog';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { Passage } from '../passage/passage';
import { RadioRows } from './radio-rows';

/** More would push the text off the screen: All Souls has thirteen epistles. */
const MOST_PILLS = 4;

interface OptionsProps extends Reading {
  value: string;
  onChange: (citation: string) => void;
}

function Options({ label, citations, value, onChange }: OptionsProps) {
  const [open, setOpen] = useState(false);
  const names = useMemo(() => nameOptions(citations), [citations]);
  const options = citations.map((citation, index) => ({
    value: citation,
    label: names[index] ?? citation,
  }));
  const group = { label: `Options for the ${label}`, options, value };

  function choose(citation: string) {
    setOpen(false);
    onChange(citation);
  }

  if (options.length <= MOST_PILLS) return <Choices {...group} onChange={onChange} />;
  return (
    <>
      <Button
        kind="tinted"
        label={`Choose among ${options.length} readings`}
        style={{ alignSelf: 'flex-start' }}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={label} onClose={() => setOpen(false)}>
          <RadioRows {...group} onChange={choose} />
        </Dialog>
      )}
    </>
  );
}

export function ReadingSection({ reading }: { reading: Reading }) {
  const [chosen, choose] = useState<string>();
  const { label, citations } = reading;
  const citation = citations.find((option) => option === chosen) ?? citations[0] ?? '';
  return (
    <Section title={label}>
      <Text variant="heading">{citation}</Text>
      {citations.length > 1 && <Options {...reading} value={citation} onChange={choose} />}
      <Passage citation={citation} />
    </Section>
  );
}
