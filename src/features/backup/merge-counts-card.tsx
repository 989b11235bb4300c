import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MergeCounts } from '../../domain/backup/plan-merge';
import { Card } from '../../ui/card';
import { Columns } from '../../ui/columns';
import { Text } from '../../ui/text';

export function MergeCountsCard({ counts }: { counts: MergeCounts }): ReactNode {
  const columns = [
    { label: 'New entries', entryCount: counts.addedCount },
    { label: 'Updated', entryCount: counts.updatedCount },
    { label: 'Already here', entryCount: counts.unchangedCount },
  ];
  return (
    <Card>
      <Columns>
        {columns.map(({ label, entryCount }) => (
          <View key={label} accessible>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text variant="section">{entryCount}</Text>
          </View>
        ))}
      </Columns>
    </Card>
  );
}
