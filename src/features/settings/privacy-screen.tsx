import Cloud from 'lucide-react-native/icons/cloud';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { CrashReportsCard } from './crash-reports-card';
import { HEALTH_APPEARANCE } from '../../components/entry-appearance';
import { ListCard } from '../../ui/list-card';
import { InfoRow } from '../../ui/list-row';
import { StackScreen } from '../../ui/screen/stack-screen';
import { SectionHeader } from '../../ui/section-header';

const PHONE_BACKUP_TEXT = Platform.select({
  android:
    'It includes your journal when you move to a new phone, and in cloud backups only if they are end-to-end encrypted.',
  default:
    'An iCloud or computer backup of this phone includes your journal. You can leave the app out in iCloud settings.',
});

export function PrivacyScreen(): ReactNode {
  return (
    <StackScreen title="Privacy">
      <SectionHeader title="What is stored" />
      <ListCard>
        <InfoRow
          icon={Lock}
          title="Your journal, on this phone"
          subtitle="Entries, lists, reminders and settings. Your phone’s lock and encryption protect them."
        />
        <InfoRow
          {...HEALTH_APPEARANCE}
          title="Health data, if you connect it"
          subtitle="Resting heart rate, HRV, VO₂ max, ECG results, workouts and steps are copied to your journal."
        />
        <InfoRow
          icon={UserX}
          tone="note"
          title="No account"
          subtitle="The app has no server, ads or analytics."
        />
      </ListCard>
      <SectionHeader title="What can leave the app" />
      <ListCard>
        <InfoRow
          icon={Share}
          tone="medication"
          title="Files that you share"
          subtitle="Whoever receives a report or a backup can read it."
        />
        <InfoRow
          icon={HeartPulse}
          tone="vitals"
          title="Heart rate and blood pressure"
          subtitle="They are saved to your phone’s health app if you allow it."
        />
        <InfoRow
          icon={Cloud}
          tone="fluid"
          title="Your phone’s own backup"
          subtitle={PHONE_BACKUP_TEXT}
        />
      </ListCard>
      <CrashReportsCard />
    </StackScreen>
  );
}
