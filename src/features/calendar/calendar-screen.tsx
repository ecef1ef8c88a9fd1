import { useLocalSearchParams } from 'expo-router';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useRef, useState, type ComponentRef } from 'react';
import { ScrollView, View } from 'react-native';

import { isDay, monthOf, type Day, type Month } from '../../domain/day';
import { useDaysAround } from '../../state/calendar';
import { useToday } from '../../state/hooks';
import { Button, IconButton } from '../../ui/button';
import { moveFocus } from '../../ui/move-focus';
import { ScreenFrame, ScreenTitle, useScreenStyles } from '../../ui/screen';
import { DatePicker } from '../../widgets/date-picker';
import { CalendarChoiceSummary } from '../../widgets/liturgy/calendar-choice-summary';
import { InColour } from '../../widgets/liturgy/in-colour';
import { Loaded } from '../../widgets/loaded';
import { MonthGrid } from '../../widgets/month-grid';
import { OutsideCalendar } from '../../widgets/outside-calendar';
import { SaintsOfDay } from '../../widgets/saints-of-day';
import { ComingFeasts } from './coming-feasts';
import { DayCard } from './day-card';
import { DayTile } from './day-tile';
import { LegendButton } from './legend';

/** Opens on `?date=`, or else on today. */
export function CalendarScreen() {
  const styles = useScreenStyles();
  const today = useToday();
  const { date } = useLocalSearchParams();
  // Until a day is chosen, the screen follows today past midnight.
  const [chosen, choose] = useState(isDay(date) ? date : null);
  const [picking, setPicking] = useState(false);
  const page = useRef<ComponentRef<typeof ScrollView>>(null);
  const details = useRef<ComponentRef<typeof View>>(null);

  const day = chosen ?? today;
  const days = useDaysAround(monthOf(day));
  const keptOn = (wanted: Day) => days.data?.find((kept) => kept.day === wanted);
  const kept = keptOn(day);

  const turnTo = (month: Month) => choose(month === monthOf(today) ? null : `${month}-01`);

  function jumpTo(target: Day | null) {
    choose(target);
    page.current?.scrollTo({ y: 0, animated: false });
  }

  function showFeast(feast: Day) {
    jumpTo(feast);
    if (details.current) moveFocus(details.current);
  }

  return (
    <ScreenFrame
      parent="/"
      actions={
        <>
          <Button
            kind="plain"
            label="Today"
            style={{ paddingHorizontal: 12 }}
            onPress={() => jumpTo(null)}
          />
          <IconButton
            label="Choose a date"
            icon={CalendarSearch}
            onPress={() => setPicking(true)}
          />
          <LegendButton />
        </>
      }
    >
      <ScrollView ref={page} contentContainerStyle={[styles.column, styles.spaced]}>
        <ScreenTitle title="Calendar" />
        <MonthGrid
          month={monthOf(day)}
          onChangeMonth={turnTo}
          renderDay={(each) => (
            <DayTile
              day={each}
              kept={keptOn(each)}
              isToday={each === today}
              chosen={each === day}
              onPress={() => choose(each)}
            />
          )}
        />
        <View ref={details} collapsable={false} tabIndex={-1} style={styles.spaced}>
          {kept ? (
            <InColour colour={kept.colour}>
              <DayCard kept={kept} />
              <SaintsOfDay day={day} />
            </InColour>
          ) : (
            <Loaded query={days}>{() => <OutsideCalendar />}</Loaded>
          )}
        </View>
        <ComingFeasts today={today} onChoose={showFeast} />
        <CalendarChoiceSummary />
      </ScrollView>
      {picking && (
        <DatePicker value={day} today={today} onChoose={jumpTo} onClose={() => setPicking(false)} />
      )}
    </ScreenFrame>
  );
}
