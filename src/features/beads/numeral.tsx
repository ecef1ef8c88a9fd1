import { Text } from '../../ui/text';

export function Numeral({ number }: { number: number }) {
  return (
    <Text variant="heading" tone="accent" centred style={{ minWidth: 16 }}>
      {number}
    </Text>
  );
}
