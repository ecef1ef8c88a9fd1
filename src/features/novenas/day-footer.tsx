import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';

import type { Day } from '../../domain/day';
import {
  describeOpening,
  describeRun,
  openDays,
  standingOf,
  type NovenaRun,
} from '../../domain/novenas/run';
import type { PrayerTime } from '../../domain/prayer/stopwatch';
import { useToday } from '../../state/hooks';
import { useMarkNovenaDayMutation, useStartNovenaMutation } from '../../state/novenas';
import { RowCard } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Row, type RowProps } from '../../ui/row';
import { RecordButton } from '../../widgets/record-button';
import { usePrayerTime } from '../../widgets/use-prayer-time';
import { StartButton } from './start-button';

interface Props {
  devotionId: string;
  dayNumber: number;
  run?: NovenaRun;
}

interface MarkProps extends Props {
  earlier?: PrayerTime;
  onMark: (time: PrayerTime) => void;
}

/** Time counts only while this is shown, so that undoing and marking again adds none. */
function MarkButton({ devotionId, dayNumber, run, earlier, onMark }: MarkProps) {
  const readTime = usePrayerTime(earlier);
  const [start] = useStartNovenaMutation();
  const [markDay] = useMarkNovenaDayMutation();

  async function mark() {
    const time = readTime();
    onMark(time);
    const runId = run?.id ?? (await start({ devotionId })).data;
    if (runId) await markDay({ ...time, runId, dayNumber });
  }

  return <RecordButton icon={Check} label={`Mark day ${dayNumber} as prayed`} onPress={mark} />;
}

/** Nothing here can be pressed, so a second tap on the button that it replaces does no harm. */
function Standing(row: RowProps) {
  return (
    <Column role="alert" aria-live="polite">
      <RowCard>
        <Row {...row} />
      </RowCard>
    </Column>
  );
}

function whatFollows(run: NovenaRun, today: Day) {
  if (run.status === 'completed') return 'The novena is complete, and has a rose in your Garden.';
  const [open] = openDays(run, today);
  return open ? `Day ${open} is open` : describeRun(run, today);
}

export function DayFooter(props: Props) {
  const { devotionId, dayNumber, run } = props;
  const today = useToday();
  const [time, setTime] = useState<PrayerTime>();
  const markButton = <MarkButton {...props} earlier={time} onMark={setTime} />;
  if (!run)
    return dayNumber === 1 ? (
      markButton
    ) : (
      <StartButton devotionId={devotionId} label="Start the novena" />
    );

  switch (standingOf(run, dayNumber, today)) {
    case 'open':
      return markButton;
    case 'blocked':
      return <Standing icon={Clock} title={describeOpening(run, dayNumber, today)} />;
    case 'left':
      return <Standing title={describeRun(run, today)} />;
    case 'prayed':
      return (
        <Standing
          icon={Check}
          title={`Day ${dayNumber} is prayed`}
          detail={whatFollows(run, today)}
        />
      );
  }
}
