import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { MergeCountsCard } from './merge-counts-card';
import { SuccessScreen } from './status-screens';
import { formatCount } from '../../domain/locale/format-number';
import type { RestoreResult } from '../../stores/backup/restore-store';
import { Banner } from '../../ui/banner';
import { Footnote } from '../../ui/footnote';

export function RestoreResultScreen({ result }: { result: RestoreResult }): ReactNode {
  return (
    <SuccessScreen
      screenTitle="Restore"
      title="Backup restored"
      message="Everything in it is now in your journal."
    >
      <MergeCountsCard counts={result} />
      {result.disabledReminderCount > 0 && (
        <Banner
          icon={BellOff}
          title={`${formatCount(result.disabledReminderCount, 'reminder')} turned off`}
          message="The notification limit was reached, or a medication is archived. You can review reminders in Settings."
        />
      )}
      <Footnote text="Permissions aren’t part of a backup. On a new phone, allow notifications and health access again." />
    </SuccessScreen>
  );
}
