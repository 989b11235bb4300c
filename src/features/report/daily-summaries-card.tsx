import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SectionCard } from './section-card';
import { TOPIC_APPEARANCES } from './topic-appearances';
import { getEntryAppearance } from '../../components/entry-appearance';
import type { Entry } from '../../domain/entries/entry';
import type { FormatContext } from '../../domain/entries/entry-text';
import { formatEntry } from '../../domain/entries/format-entry';
import { formatTime } from '../../domain/locale/format-date';
import { preventDateWrap } from '../../domain/locale/prevent-wrap';
import { DAILY_SUMMARY_LEGEND } from '../../domain/report/daily-section';
import {
  SECTION_TITLES,
  type DayRow,
  type Report,
  type WeekTable,
} from '../../domain/report/report';
import { formatLabelledValues, formatRowDetails } from '../../domain/report/report-table';
import { getLocalTime } from '../../domain/time/zoned-timestamp';
import { Disclosure } from '../../ui/disclosure';
import { InfoRow, ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';

function EntryRow({ entry, context }: { entry: Entry; context: FormatContext }): ReactNode {
  const { title, details } = formatEntry(entry, context);
  const timeText = formatTime(getLocalTime(entry.occurredAt), context.locale);
  return (
    <InfoRow title={title} subtitle={details} valueText={timeText} {...getEntryAppearance(entry)} />
  );
}

interface DaySummaryProps {
  week: WeekTable;
  row: DayRow;
  context: FormatContext;
}

function DaySummary({ week, row, context }: DaySummaryProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { entries } = row.day;
  const valueLines = week.valueColumns.map((column, index) =>
    formatLabelledValues([column], [row.values[index] ?? '']),
  );
  const subtitle = [...valueLines, formatRowDetails(week, row)].filter(Boolean).join('\n');
  if (entries.length === 0) return <InfoRow title={row.title} subtitle={subtitle} />;
  return (
    <>
      <ListRow
        title={row.title}
        subtitle={subtitle}
        isExpanded={isExpanded}
        trailingIcon={isExpanded ? ChevronUp : ChevronDown}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        entries.map((entry) => <EntryRow key={entry.id} entry={entry} context={context} />)}
    </>
  );
}

export function DailySummariesCard({ report }: { report: Report }): ReactNode {
  return (
    <SectionCard
      title={SECTION_TITLES.days}
      footnote={DAILY_SUMMARY_LEGEND}
      {...TOPIC_APPEARANCES.days}
    >
      <Text variant="secondary" color="textSecondary">
        Open a day to see its entries. The CSV file lists every entry with its time.
      </Text>
      <View>
        {report.weeks.map((week) => (
          <Disclosure key={week.title} title={preventDateWrap(week.title)}>
            <View>
              {week.rows.map((row) => (
                <DaySummary key={row.day.date} week={week} row={row} context={report.context} />
              ))}
            </View>
          </Disclosure>
        ))}
      </View>
    </SectionCard>
  );
}
