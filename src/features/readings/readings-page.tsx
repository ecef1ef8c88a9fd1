import { useRef, type ComponentRef } from 'react';
import { ScrollView, View } from 'react-native';

import type { Day } from '../../domain/day';
import { formatWeekdayDate } from '../../domain/day-format';
import { useToday } from '../../state/hooks';
import { useAnticipatedSunday, useLiturgicalDay, useMasses } from '../../state/liturgy';
import { RowCard } from '../../ui/card';
import { moveFocus } from '../../ui/move-focus';
import { ScreenTitle, useScreenStyles } from '../../ui/screen';
import { SundayReadingsRow } from '../../widgets/liturgy/sunday-readings-row';
import { Loaded } from '../../widgets/loaded';
import { MassReadings, type Place } from './mass-readings';

export function ReadingsPage({ day, onOpen }: { day: Day; onOpen: (day: Day) => void }) {
  const styles = useScreenStyles();
  const today = useToday();
  const sunday = useAnticipatedSunday();
  const liturgicalDay = useLiturgicalDay(day).currentData;
  const page = useRef<ComponentRef<typeof ScrollView>>(null);
  const column = useRef<Place>(null);

  function skipTo(place: Place) {
    if (!column.current) return;
    place.measureLayout(column.current, (_, y) => page.current?.scrollTo({ y, animated: false }));
    moveFocus(place);
  }

  return (
    <ScrollView ref={page}>
      <View ref={column} collapsable={false} style={[styles.column, styles.spaced]}>
        <ScreenTitle
          title={liturgicalDay?.title ?? 'Readings'}
          subtitle={`${formatWeekdayDate(day)}, ${day.slice(0, 4)}`}
        />
        <Loaded query={useMasses(day)}>
          {(masses) => (
            <MassReadings masses={masses} onSkipTo={skipTo}>
              {sunday && day === today && (
                <RowCard>
                  <SundayReadingsRow sunday={sunday} onOpen={onOpen} />
                </RowCard>
              )}
            </MassReadings>
          )}
        </Loaded>
      </View>
    </ScrollView>
  );
}
