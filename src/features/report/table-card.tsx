import { useState, type ReactNode } from 'react';

import { SectionCard } from './section-card';
import { SymptomRows } from './symptom-rows';
import { TableGrid } from './table-grid';
import { TOPIC_APPEARANCES } from './topic-appearances';
import type { ReportTable } from '../../domain/report/report-table';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';

const COLLAPSED_ROW_COUNT = 8;

function TableRows({ table }: { table: ReportTable }): ReactNode {
  if (table.rows.length === 0) return <Text color="textSecondary">{table.emptyText}</Text>;
  return table.topic === 'symptoms' ? <SymptomRows table={table} /> : <TableGrid table={table} />;
}

export function TableCard({ table }: { table: ReportTable }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = isExpanded ? table.rows : table.rows.slice(0, COLLAPSED_ROW_COUNT);
  const expandTitle = `Show all ${table.rows.length}`;
  return (
    <SectionCard title={table.title} footnote={table.footnote} {...TOPIC_APPEARANCES[table.topic]}>
      <TableRows table={{ ...table, rows }} />
      {rows.length < table.rows.length && (
        <Button
          title={expandTitle}
          label={`${expandTitle}, ${table.title}`}
          variant="tinted"
          size="medium"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </SectionCard>
  );
}
