import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { CheckInAndEpisodeButtons } from './check-in-and-episode-buttons';
import { DueDoseCards } from './due-dose-cards';
import { HealthVitalsCard } from './health-vitals-card';
import { IntakeTotals } from './intake-totals';
import { QuickAddGrid } from './quick-add-grid';
import { RunningTestCard } from './running-test-card';
import { TodayEntries } from './today-entries';
import { useHealthRefreshControl } from './use-health-refresh-control';
import { CorruptDataBanner } from '../../components/corrupt-data-banner';
import { ReportButton } from '../../components/report-button';
import { formatDate } from '../../domain/locale/format-date';
import { useStores } from '../../stores/store-context';
import { Card } from '../../ui/card';
import { TabScreen } from '../../ui/screen/tab-screen';

export const TodayScreen = observer(function TodayScreen(): ReactNode {
  const { device } = useStores();
  const refreshControl = useHealthRefreshControl();
  return (
    <TabScreen
      title="Today"
      refreshControl={refreshControl}
      actions={<ReportButton />}
      overline={formatDate(device.today, 'longWeekdayMonthDay', device.locale)}
    >
      <RunningTestCard />
      <CorruptDataBanner />
      <IntakeTotals />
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
