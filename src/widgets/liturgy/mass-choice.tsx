import type { Mass } from '../../domain/liturgy/mass';
import { RadioRows } from './radio-rows';

interface Props {
  masses: readonly Mass[];
  value: string;
  onChange: (massId: string) => void;
}

export function MassChoice({ masses, ...choice }: Props) {
  if (masses.length < 2) return null;
  const options = masses.map(({ id, title, occasion }) => ({
    value: id,
    label: title,
    detail: occasion,
  }));
  return <RadioRows label="Mass" options={options} {...choice} />;
}
