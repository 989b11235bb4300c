import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Gauge from 'lucide-react-native/icons/gauge';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { KIND_APPEARANCES } from '../../components/entry-appearance';
import type { StandingTestEntry } from '../../domain/standing-test/standing-test-entry';
import {
  listStandingTestFindings,
  type StandingTestFinding,
} from '../../domain/standing-test/standing-test-findings';
import { useStores } from '../../stores/store-context';
import type { IconAppearance } from '../../ui/icon-tile';
import { ListCard } from '../../ui/list-card';
import { InfoRow } from '../../ui/list-row';

// A reached threshold has the neutral tone, because a warning color would be a verdict.
const FINDING_APPEARANCES: Record<StandingTestFinding['type'], IconAppearance> = {
  incomplete: { icon: TimerOff, tone: 'note' },
  heartRateRise: { icon: ArrowUpRight, tone: 'note' },
  systolicChange: { icon: Gauge, tone: 'note' },
  systolicDrop: { icon: ArrowDownRight, tone: 'note' },
  diastolicDrop: { icon: ArrowDownRight, tone: 'note' },
  symptoms: KIND_APPEARANCES.symptom,
};

export const FindingsCard = observer(function FindingsCard({
  entry,
}: {
  entry: StandingTestEntry;
}): ReactNode {
  const findings = listStandingTestFindings(entry, useStores().formatContext);
  return (
    <ListCard>
      {findings.map(({ type, title, details }) => (
        <InfoRow key={type} {...FINDING_APPEARANCES[type]} title={title} subtitle={details} />
      ))}
    </ListCard>
  );
});
