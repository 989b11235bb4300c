import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { IntakeTotalCard } from './intake-total-card';
import { KIND_APPEARANCES, SALT_APPEARANCE } from '../../components/entry-appearance';
import { useStores } from '../../stores/store-context';
import { Columns } from '../../ui/columns';
import { spacing } from '../../ui/tokens';

export const IntakeTotals = observer(function IntakeTotals(): ReactNode {
  const { fluidUnit, fluidTargetMl, saltUnit, sodiumTargetMg } = useStores().settings.value;
  return (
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
  );
});
