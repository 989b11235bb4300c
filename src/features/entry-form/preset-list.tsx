import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { PRESET_APPEARANCE } from '../../components/entry-appearance';
import { formatIntakeAmounts } from '../../domain/intake/intake-entry';
import type { IntakePreset } from '../../domain/intake/intake-preset';
import { useStores } from '../../stores/store-context';
import { Divider } from '../../ui/divider';
import { ListRow } from '../../ui/list-row';

export const PresetList = observer(function PresetList({
  onSelect,
}: {
  onSelect: (preset: IntakePreset) => void;
}): ReactNode {
  const { presets, formatContext } = useStores();
  // Fixed at mount, so that saving a new preset does not resize the closing sheet.
  const [initialPresets] = useState(presets.value);
  if (initialPresets.length === 0) return null;
  return (
    <View>
      {initialPresets.map((preset) => (
        <View key={preset.id}>
          <ListRow
            {...PRESET_APPEARANCE}
            title={preset.name}
            subtitle={formatIntakeAmounts(preset, formatContext)}
            valueText="Log"
            trailingIcon={Plus}
            onPress={() => onSelect(preset)}
          />
          <Divider />
        </View>
      ))}
    </View>
  );
});
