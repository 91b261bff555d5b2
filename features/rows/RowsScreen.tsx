import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TableBrowser } from '../../components/grid/TableBrowser';
import { Screen } from '../../components/layout/Screen';
import { useHandoff } from '../../context/handoff';
import { quoted } from '../../services/text/phrases';

/** The rows behind a count, a bar or a top value. */
export function RowsScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string; rows?: string }>();
  const rows = useHandoff('rows', params.rows);
  if (!rows) return <Redirect href={`/source/${params.id}`} />;
  return (
    <Screen title={rows.title} subtitle={`In column ${quoted(rows.table.headers[rows.column])}`} scrolls={false}>
      <TableBrowser table={rows.table} only={rows.indexes} column={rows.column} />
    </Screen>
  );
}
