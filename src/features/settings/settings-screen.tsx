import { useRouter } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { BackupRow } from './backup-row';
import { HealthSection } from './health-section';
import { RemindersRow } from './reminders-row';
import { IMPORT_APPEARANCE } from '../../components/backup-appearances';
import { KIND_APPEARANCES, PRESET_APPEARANCE } from '../../components/entry-appearance';
import { themePreferenceSchema } from '../../domain/settings/settings';
import { useStores } from '../../stores/store-context';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { TabScreen } from '../../ui/screen/tab-screen';
import { SectionHeader } from '../../ui/section-header';
import { SegmentedControl } from '../../ui/segmented-control';

const THEME_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };

export const SettingsScreen = observer(function SettingsScreen(): ReactNode {
  const router = useRouter();
  const { settings, symptoms, medications, presets, feedback } = useStores();
  return (
    <TabScreen title="Settings">
      <HealthSection />
      <SectionHeader title="Tracking" />
      <ListCard>
        <ListRow
          {...KIND_APPEARANCES.symptom}
          title="Symptoms"
          valueText={String(symptoms.activeItems.length)}
          onPress={() => router.navigate('/symptoms')}
        />
        <ListRow
          {...KIND_APPEARANCES.medication}
          title="Medications"
          valueText={String(medications.activeItems.length)}
          onPress={() => router.navigate('/medications')}
        />
        <RemindersRow />
        <ListRow
          {...KIND_APPEARANCES.intake}
          title="Targets and units"
          onPress={() => router.navigate('/targets')}
        />
        <ListRow
          {...PRESET_APPEARANCE}
          title="Salt and fluid presets"
          valueText={String(presets.value.length)}
          onPress={() => router.navigate('/presets')}
        />
      </ListCard>
      <SectionHeader title="Appearance" />
      <SegmentedControl
        label="Theme"
        options={themePreferenceSchema.options}
        getTitle={(theme) => THEME_LABELS[theme]}
        value={settings.value.theme}
        onSelect={(theme) => feedback.attemptWrite(() => settings.updateSettings({ theme }))}
      />
      <SectionHeader title="Your data" />
      <ListCard>
        <BackupRow />
        <ListRow
          {...IMPORT_APPEARANCE}
          title="Import from another app"
          onPress={() => router.navigate('/import')}
        />
        <ListRow
          icon={ShieldCheck}
          tone="note"
          title="Privacy"
          onPress={() => router.navigate('/privacy')}
        />
        <ListRow
          icon={Trash2}
          tone="danger"
          title="Erase all data"
          onPress={() => router.navigate('/erase')}
        />
      </ListCard>
      <SectionHeader title="About" />
      <ListCard>
        <ListRow
          icon={Stethoscope}
          tone="note"
          title="Medical notice"
          onPress={() => router.navigate('/notice')}
        />
      </ListCard>
    </TabScreen>
  );
});
