import type { ReactElement } from 'react';
import { CardList } from '../../components/layout/CardList';
import { Screen } from '../../components/layout/Screen';
import { TableGate, type Subject } from '../../components/records/TableGate';
import { useOpenOnSource } from '../../hooks/useOpenOnSource';
import { ColumnCard } from './components/ColumnCard';

function Overview({ source, draft, table, label }: Subject): ReactElement {
  const open = useOpenOnSource();
  return (
    <Screen title="Column overview" subtitle={label} scrolls={false}>
      <CardList
        data={[...table.headers.keys()]}
        renderCard={(column) => (
          <ColumnCard table={table} column={column} onPress={() => open(source.id, 'statistics', draft, column)} />
        )}
      />
    </Screen>
  );
}

export function OverviewScreen(): ReactElement {
  return <TableGate>{(subject) => <Overview {...subject} />}</TableGate>;
}
