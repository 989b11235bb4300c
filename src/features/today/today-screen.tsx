import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { CheckInAndEpisodeButtons } from './check-in-and-episode-buttons';
import { DueDoseCards } from './due-dose-cards';
import { HealthVitalsCard } from './health-vitals-card';
import { IntakeTotalCard } from './intake-total-card';
import { QuickAddGrid } from './quick-add-grid';
import { RunningTestCard } from './running-test-card';
import { TodayEntries } from './today-entries';
import { useHealthRefreshControl } from './use-health-refresh-control';
import { CorruptDataBanner } from '../../components/corrupt-data-banner';
import { KIND_APPEARANCES, SALT_APPEARANCE } from '../../components/entry-appearance';
import { ReportButton } from '../../components/report-button';
import { formatDate } from '../../domain/locale/format-date';
import { useStores } from '../../stores/store-context';
import { Card } from '../../ui/card';
import { Columns } from '../../ui/columns';
import { TabScreen } from '../../ui/screen/tab-screen';
import { spacing } from '../../ui/tokens';

export const TodayScreen = observer(function TodayScreen(): ReactNode {
  const { device, settings } = useStores();
  const refreshControl = useHealthRefreshControl();
  const { fluidUnit, fluidTargetMl, saltUnit, sodiumTargetMg } = settings.value;
  return (
    <TabScreen
      title="Today"
      refreshControl={refreshControl}
      actions={<ReportButton />}
      overline={formatDate(device.today, 'longWeekdayMonthDay', device.locale)}
    >
      <RunningTestCard />
      <CorruptDataBanner />
      <Columns gap={spacing.md}>
        <IntakeTotalCard
          quantity="fluidMl"
          unit={fluidUnit}
          targetAmount={fluidTargetMl}
          {...KIND_APPEARANCES.intake}
        />
        <IntakeTotalCard
          quantity="sodiumMg"
          unit={saltUnit}
          targetAmount={sodiumTargetMg}
          {...SALT_APPEARANCE}
        />
      </Columns>
      <DueDoseCards />
      <Card>
        <QuickAddGrid />
        <CheckInAndEpisodeButtons />
      </Card>
      <HealthVitalsCard />
      <TodayEntries />
    </TabScreen>
  );
});
