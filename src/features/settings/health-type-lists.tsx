import Activity from 'lucide-react-native/icons/activity';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Gauge from 'lucide-react-native/icons/gauge';
import Heart from 'lucide-react-native/icons/heart';
import SquareActivity from 'lucide-react-native/icons/square-activity';
import Wind from 'lucide-react-native/icons/wind';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { KIND_APPEARANCES } from '../../components/entry-appearance';
import { writeTypeSchema, type WriteType } from '../../domain/health/health-reading';
import type { ReadType } from '../../domain/health/health-sample';
import { formatCount } from '../../domain/locale/format-number';
import { useStores } from '../../stores/store-context';
import { Footnote } from '../../ui/footnote';
import type { IconAppearance } from '../../ui/icon-tile';
import { ListCard } from '../../ui/list-card';
import { InfoRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';

const TYPE_ROWS: Record<ReadType | WriteType, IconAppearance & { title: string }> = {
  restingHeartRate: { title: 'Resting heart rate', icon: Heart, tone: 'vitals' },
  hrv: { title: 'Heart rate variability', icon: Activity, tone: 'vitals' },
  vo2: { title: 'VO₂ max', icon: Wind, tone: 'vitals' },
  ecgClass: { title: 'ECG results', icon: SquareActivity, tone: 'vitals' },
  workout: { title: 'Workouts', icon: Dumbbell, tone: 'exercise' },
  steps: { title: 'Steps', ...KIND_APPEARANCES.exercise },
  heartRate: { title: 'Heart rate', ...KIND_APPEARANCES.vitals },
  bloodPressure: { title: 'Blood pressure', icon: Gauge, tone: 'vitals' },
};

function formatPermission(isAllowed: boolean | undefined): string | undefined {
  if (isAllowed === undefined) return undefined;
  return isAllowed ? 'Allowed' : 'Off';
}

export const ReadTypeList = observer(function ReadTypeList(): ReactNode {
  const { provider, sync } = useStores().health;
  const knownReadableTypes = provider.isReadDenialHidden ? undefined : sync.access?.readableTypes;
  return (
    <>
      <SectionHeader title="Added to your journal" />
      <ListCard>
        {provider.readTypes.map((type) => (
          <InfoRow
            key={type}
            {...TYPE_ROWS[type]}
            valueText={formatPermission(knownReadableTypes?.includes(type))}
          />
        ))}
      </ListCard>
      {provider.isReadDenialHidden && (
        <Footnote text={`${provider.name} doesn’t tell apps which of these you allowed.`} />
      )}
    </>
  );
});

export const WriteTypeList = observer(function WriteTypeList(): ReactNode {
  const { provider, sync, exporter } = useStores().health;

  function formatPendingCount(type: WriteType): string | undefined {
    const pendingCount = exporter.pendingWrites.filter(
      ({ reading }) => reading.type === type,
    ).length;
    return pendingCount > 0 ? `${formatCount(pendingCount, 'change')} waiting` : undefined;
  }

  return (
    <>
      <SectionHeader title={`Saved to ${provider.name}`} />
      <ListCard>
        {writeTypeSchema.options.map((type) => (
          <InfoRow
            key={type}
            {...TYPE_ROWS[type]}
            subtitle={formatPendingCount(type)}
            valueText={formatPermission(sync.access?.writableTypes.includes(type))}
          />
        ))}
      </ListCard>
    </>
  );
});
