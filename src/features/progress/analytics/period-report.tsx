import type { Report } from '../../../data/analytics/report';
import type { Day, DaySpan } from '../../../domain/day';
import { formatMonth } from '../../../domain/day-format';
import { formatHours } from '../../../domain/log/hours';
import { plural } from '../../../domain/plural';
import { useReportQuery } from '../../../state/analytics';
import { keepingLast, Loaded } from '../../../widgets/loaded';
import { ChartCard } from './chart-card';
import { FaithfulnessCard } from './faithfulness-card';
import { HeatMapCard } from './heat-map-card';
import { Share } from './share';

const PRAYER_KIND_NAMES = {
  rosary: 'Rosary',
  chaplet: 'Chaplets',
  novena: 'Novenas',
  other: 'Other prayer',
};

const days = (count: number) => plural(count, 'day');
const minutes = (count: number) => plural(count, 'minute');
const chapters = (count: number) => plural(count, 'chapter');
const masses = (count: number) => plural(count, 'Mass', 'Masses');
const confessions = (count: number) => plural(count, 'confession');

function describeStreak({ now, longest }: Report['streak']) {
  if (longest === 0) return undefined;
  if (now === longest) return `${days(now)} in a row now, your longest yet.`;
  return `${now ? `${days(now)} in a row now. ` : ''}Your longest streak is ${days(longest)}.`;
}

function Cards({ report, today }: { report: Report; today: Day }) {
  const { buckets, step, streak } = report;
  return (
    <>
      <ChartCard
        title="Streak"
        headline={plural(report.activeDays, 'active day')}
        detail={describeStreak(streak)}
        axis={step === 'day' ? 'Days in a row' : `Most days in a row, by ${step}`}
        empty="A habit, a prayer, a chapter or a log entry makes a day active."
        shape="line"
        buckets={buckets}
        series={[{ values: streak.values, describe: (count) => `${days(count)} in a row` }]}
      />
      <ChartCard
        title="Prayer"
        headline={minutes(report.minutes.total)}
        axis={`Minutes, by ${step}`}
        empty="Prayers that you finish in the Pray tab are timed here."
        shape="line"
        buckets={buckets}
        series={[{ values: report.minutes.values, describe: minutes }]}
      >
        {report.minutesByKind
          .filter(({ total }) => total > 0)
          .map(({ kind, total }) => (
            <Share
              key={kind}
              name={PRAYER_KIND_NAMES[kind]}
              figure={minutes(total)}
              fraction={total / report.minutes.total}
            />
          ))}
      </ChartCard>
      <ChartCard
        title="Scripture"
        headline={chapters(report.chapters.total)}
        axis={`Chapters read, by ${step}`}
        empty="Chapters that you read in the Bible tab are counted here."
        shape="line"
        buckets={buckets}
        series={[{ values: report.chapters.values, describe: chapters }]}
      />
      <ChartCard
        title="Sacraments"
        headline={`${masses(report.masses.total)}, ${confessions(report.confessions.total)}`}
        detail={report.communions ? plural(report.communions, 'Communion') : undefined}
        axis={`By month, in the year to ${formatMonth(report.year.last)}`}
        empty="Log a Mass in the Service & Mass Log, and a confession in Mercy Moment."
        shape="bars"
        buckets={report.months}
        series={[
          { name: 'Masses', values: report.masses.values, describe: masses },
          { name: 'Confessions', values: report.confessions.values, describe: confessions },
        ]}
      />
      <ChartCard
        title="Service and charity"
        headline={formatHours(report.service.total)}
        axis={`Hours, by ${step}`}
        empty="Hours that you enter in the Service & Mass Log are added up here."
        shape="bars"
        buckets={buckets}
        series={[{ values: report.service.values, describe: formatHours }]}
      />
      <FaithfulnessCard habits={report.habits} />
      <HeatMapCard
        year={report.year}
        months={report.months}
        records={report.recordsByDay}
        today={today}
      />
    </>
  );
}

export function PeriodReport(period: DaySpan & { today: Day }) {
  return (
    <Loaded query={keepingLast(useReportQuery(period))}>
      {(report) => <Cards report={report} today={period.today} />}
    </Loaded>
  );
}
