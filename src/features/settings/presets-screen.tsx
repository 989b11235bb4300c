import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { ItemListScreen } from './item-list-screen';
import { PresetEditor } from './preset-editor';
import { PRESET_APPEARANCE } from '../../components/entry-appearance';
import { formatIntakeAmounts } from '../../domain/intake/intake-entry';
import { useStores } from '../../stores/store-context';
import { Sheet } from '../../ui/sheet/sheet';

export const PresetsScreen = observer(function PresetsScreen(): ReactNode {
  const { presets, formatContext } = useStores();
  return (
    <ItemListScreen
      title="Presets"
      addTitle="New preset"
      appearance={PRESET_APPEARANCE}
      emptyState={{
        title: 'No presets yet',
        message: 'Save a drink or a salt tablet that you often have, then log it in two taps.',
      }}
      items={presets.value}
      getSubtitle={(preset) => formatIntakeAmounts(preset, formatContext)}
      renderEditor={(preset, onClosed) => (
        <Sheet onClosed={onClosed}>
          <PresetEditor preset={preset} />
        </Sheet>
      )}
    />
  );
});
