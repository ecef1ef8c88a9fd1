import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useRef, useState } from 'react';

import { isDay, type Day } from '../../domain/day';
import { orderOfMass } from '../../domain/mass/order';
import { useToday } from '../../state/hooks';
import { useDayOfMass, useMassGuide } from '../../state/mass-guide';
import { IconButton } from '../../ui/button';
import { NotFound } from '../../ui/not-found';
import { ScreenFrame } from '../../ui/screen';
import { DatePicker } from '../../widgets/date-picker';
import { InColour } from '../../widgets/liturgy/in-colour';
import { MassChoice } from '../../widgets/liturgy/mass-choice';
import { Loaded } from '../../widgets/loaded';
import { OutsideCalendar } from '../../widgets/outside-calendar';
import { ReadingSizeButton } from '../../widgets/reading-size';
import { ContentsButton } from './contents-button';
import { LogMass } from './log-mass';
import { MassHeading } from './mass-heading';
import { MassPage, type MassPageHandle } from './mass-page';

const open = (date: Day) => router.setParams({ date });

function MassOf({ day }: { day: Day }) {
  const today = useToday();
  const query = useMassGuide(day);
  const [chosen, choose] = useState<{ day: Day; massId: string }>();
  const [picking, setPicking] = useState(false);
  const page = useRef<MassPageHandle>(null);

  const { parts = [], celebrations = [] } = query.currentData ?? {};
  const mass =
    celebrations.find(({ id }) => chosen?.day === day && chosen.massId === id) ?? celebrations[0];
  const order = mass ? orderOfMass(parts, mass) : [];

  const actions = (
    <>
      <ContentsButton order={order} onChoose={(partId) => page.current?.skipTo(partId)} />
      <IconButton label="Choose a date" icon={CalendarDays} onPress={() => setPicking(true)} />
      <ReadingSizeButton />
    </>
  );
  return (
    <InColour colour={mass?.colour}>
      <ScreenFrame parent="/library" actions={actions}>
        <MassPage
          key={day}
          ref={page}
          order={order}
          ending={mass?.features.includes('mass') && <LogMass day={day} />}
        >
          <MassHeading day={day} mass={mass} onOpen={open} />
          <Loaded query={query}>
            {() =>
              mass ? (
                <MassChoice
                  masses={celebrations}
                  value={mass.id}
                  onChange={(massId) => choose({ day, massId })}
                />
              ) : (
                <OutsideCalendar />
              )
            }
          </Loaded>
        </MassPage>
        {picking && (
          <DatePicker value={day} today={today} onChoose={open} onClose={() => setPicking(false)} />
        )}
      </ScreenFrame>
    </InColour>
  );
}

/** `/mass`, or `/mass?date=2027-03-28`. */
export function MassScreen() {
  const day = useDayOfMass();
  const { date = day } = useLocalSearchParams();
  return isDay(date) ? <MassOf day={date} /> : <NotFound what="date" parent="/library" />;
}
