import {
  CALENDAR_NAMES,
  usualChoiceOf,
  type CalendarChoice,
} from '../../domain/liturgy/calendar-choice';
import { useServices, useSetting } from '../../state/hooks';
import { useChangeSettingsMutation } from '../../state/settings';
import { RowCard } from '../../ui/card';
import { SwitchRow } from '../../ui/check-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { RadioRows } from './radio-rows';

export const NO_NATIONAL_FEASTS = 'National feasts are not included';

const CALENDAR_OPTIONS = [
  { value: 'us', label: CALENDAR_NAMES.us, detail: 'With its own saints and holy days' },
  { value: 'general', label: CALENDAR_NAMES.general, detail: NO_NATIONAL_FEASTS },
] as const;

const EPIPHANY_OPTIONS = [
  { value: 'sunday', label: 'On Sunday', detail: 'The one from January 2 to 8' },
  { value: 'january6', label: 'On January 6' },
  {
    value: 'sundayIfSaturdayOrMonday',
    label: 'As in England and Wales',
    detail: 'Moved off a Saturday or Monday',
  },
] as const;

/** The `calendar` setting. Each change applies at once. */
export function CalendarFields() {
  const { region } = useServices();
  const stored = useSetting('calendar');
  const [changeSettings, { isLoading, originalArgs }] = useChangeSettingsMutation();
  // A second change must build on a first that is still being written.
  const choice = (isLoading && originalArgs?.calendar) || stored;
  const change = (changes: Partial<CalendarChoice>) =>
    changeSettings({ calendar: { ...choice, ...changes } });
  return (
    <>
      <RadioRows
        label="Calendar"
        options={CALENDAR_OPTIONS}
        value={choice.calendar}
        onChange={(calendar) =>
          calendar !== choice.calendar && change(usualChoiceOf(calendar, region()))
        }
      />
      <Section title="Epiphany">
        <RadioRows
          label="Epiphany"
          options={EPIPHANY_OPTIONS}
          value={choice.epiphany}
          onChange={(epiphany) => change({ epiphany })}
        />
      </Section>
      <Section title="Moved from Thursday">
        <RowCard>
          <SwitchRow
            title="The Ascension on Sunday"
            checked={choice.ascensionOnSunday}
            onChange={(ascensionOnSunday) => change({ ascensionOnSunday })}
          />
          <SwitchRow
            title="Corpus Christi on Sunday"
            checked={choice.corpusChristiOnSunday}
            onChange={(corpusChristiOnSunday) => change({ corpusChristiOnSunday })}
          />
        </RowCard>
        <Text variant="caption">
          {choice.calendar === 'us'
            ? 'The provinces of Boston, Hartford, New York, Omaha and Philadelphia keep Ascension Thursday.'
            : 'Canada, Australia, New Zealand, the Philippines and Ireland move both. England and Wales move Corpus Christi.'}
        </Text>
      </Section>
    </>
  );
}
