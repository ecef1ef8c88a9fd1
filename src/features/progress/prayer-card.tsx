import { formatCount, plural } from '../../domain/plural';
import { useToday } from '../../state/hooks';
import { useRecentPrayerQuery } from '../../state/progress';
import { keepingLast, Loaded } from '../../widgets/loaded';
import { ChartCard } from './analytics/chart-card';

export function PrayerCard({ skip }: { skip: boolean }) {
  const query = useRecentPrayerQuery(useToday(), { skip });
  return (
    <Loaded query={keepingLast(query)}>
      {({ weeks, minutes }) => (
        <ChartCard
          title="Minutes prayed"
          headline={`${formatCount(minutes.at(-1) ?? 0)} this week`}
          axis={`The last ${weeks.length} weeks`}
          empty="Prayers that you finish in the Pray tab are timed here."
          shape="line"
          buckets={weeks}
          series={[{ values: minutes, describe: (count) => plural(count, 'minute') }]}
        />
      )}
    </Loaded>
  );
}
