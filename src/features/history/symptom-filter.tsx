import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { FilterDropdown, FilterOption } from './filter-dropdown';
import { useStores } from '../../stores/store-context';
import { ChipRow } from '../../ui/chip-row';

/** Lists archived symptoms too, because their entries remain in the journal. */
export const SymptomFilter = observer(function SymptomFilter(): ReactNode {
  const { history, symptoms } = useStores();
  const selectedSymptomId = history.filter.symptomId;
  return (
    <FilterDropdown
      sheetTitle="Filter by symptom"
      defaultTitle="Symptom"
      selectedTitle={symptoms.findItem(selectedSymptomId)?.name}
    >
      <ChipRow>
        <FilterOption
          title="No filter"
          isSelected={!selectedSymptomId}
          onSelect={() => history.updateFilter({ symptomId: undefined })}
        />
        {[...symptoms.activeItems, ...symptoms.archivedItems].map(({ id, name, isArchived }) => (
          <FilterOption
            key={id}
            title={isArchived ? `${name} (archived)` : name}
            tone="symptom"
            isSelected={id === selectedSymptomId}
            onSelect={() => history.updateFilter({ symptomId: id })}
          />
        ))}
      </ChipRow>
    </FilterDropdown>
  );
});
