import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { FilterDropdown, FilterOption } from './filter-dropdown';
import { KIND_APPEARANCES } from '../../components/entry-appearance';
import { ENTRY_KIND_LABELS, ENTRY_KINDS } from '../../domain/entries/entry';
import { useStores } from '../../stores/store-context';
import { ChipRow } from '../../ui/chip-row';

export const KindFilter = observer(function KindFilter(): ReactNode {
  const { history } = useStores();
  const selectedKind = history.filter.kind;
  return (
    <FilterDropdown
      sheetTitle="Filter by kind"
      defaultTitle="All kinds"
      selectedTitle={selectedKind && ENTRY_KIND_LABELS[selectedKind]}
    >
      <ChipRow>
        <FilterOption
          title="All kinds"
          isSelected={!selectedKind}
          onSelect={() => history.updateFilter({ kind: undefined })}
        />
        {ENTRY_KINDS.map((kind) => (
          <FilterOption
            key={kind}
            title={ENTRY_KIND_LABELS[kind]}
            tone={KIND_APPEARANCES[kind].tone}
            isSelected={kind === selectedKind}
            onSelect={() => history.updateFilter({ kind })}
          />
        ))}
      </ChipRow>
    </FilterDropdown>
  );
});
