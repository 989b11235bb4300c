import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayEntriesCard } from '../../components/day-entries-card';
import { formatRelativeDate } from '../../domain/locale/format-date';
import { formatCount } from '../../domain/locale/format-number';
import { preventUnitWrap } from '../../domain/locale/prevent-wrap';
import { addDays, type LocalDate } from '../../domain/time/local-date';
import { useStores } from '../../stores/store-context';
import { Card } from '../../ui/card';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

const DayEntries = observer(function DayEntries({
  title,
  date,
}: {
  title: string;
  date: LocalDate;
}): ReactNode {
  const { journal, stepTotals } = useStores();
  const entries = journal.getEntries(date);
  const stepTotal = stepTotals.findTotal(date);
  return (
    <>
      <Text
        role="heading"
        variant="secondary"
        weight="semibold"
        color="textSecondary"
        style={styles.title}
      >
        {title}
        {stepTotal && ` · ${preventUnitWrap(formatCount(stepTotal.stepCount, 'step'))}`}
      </Text>
      {entries.length > 0 ? (
        <DayEntriesCard entries={entries} />
      ) : (
        <Card>
          <Text color="textSecondary">No entries on this day</Text>
        </Card>
      )}
    </>
  );
});

interface PatternDayProps {
  date: LocalDate;
  valueText: string;
  lagDays: number;
}

/** Expands to the entries of the outcome day and, at a lag, those of the factor day. */
export const PatternDay = observer(function PatternDay({
  date,
  valueText,
  lagDays,
}: PatternDayProps): ReactNode {
  const { device, journal } = useStores();
  const { today, locale } = device;
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const dateText = formatRelativeDate(date, today, locale);
  const entryCountText = formatCount(journal.getEntries(date).length, 'entry', 'entries');
  const factorDate = addDays(date, -lagDays);
  const factorDateText = formatRelativeDate(factorDate, today, locale);
  return (
    <>
      <ListCard>
        <ListRow
          title={dateText}
          subtitle={valueText}
          label={`${dateText}, ${valueText.replace(/\/(?=\d+$)/, ' of ')}, ${entryCountText}`}
          valueText={entryCountText}
          trailingIcon={isExpanded ? ChevronUp : ChevronDown}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </ListCard>
      {isExpanded && (
        <View style={[styles.entries, { borderColor: colors.divider }]}>
          <DayEntries title="On this day" date={date} />
          {lagDays > 0 && (
            <DayEntries
              title={`${formatCount(lagDays, 'day')} earlier · ${factorDateText}`}
              date={factorDate}
            />
          )}
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  entries: { gap: spacing.sm, borderLeftWidth: 2, paddingLeft: spacing.sm },
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
