import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GridFrame } from '../../../components/grid/GridFrame';
import { GridRow } from '../../../components/grid/GridRow';
import { Card } from '../../../components/ui/Card';
import type { Table } from '../../../services/table/table';

const FIRST_ROWS = 5;

/** The first rows as they will be saved, and the last, since that is where a total hides. */
export function FirstRows({ ragged }: { ragged: Table }): ReactElement {
  const table = useMemo((): Table => {
    const { headers, rows } = ragged;
    return {
      headers,
      rows: rows.map((row) => (row.length < headers.length ? headers.map((_, column) => row[column] ?? '') : row)),
    };
  }, [ragged]);
  const shown = useMemo(
    () => [...table.rows.keys()].filter((index) => index < FIRST_ROWS || index === table.rows.length - 1),
    [table],
  );
  return (
    <Card label="Preview" style={styles.flush}>
      <GridFrame table={table} shown={shown}>
        {(frame) =>
          shown.map((index) => <GridRow key={index} frame={frame} index={index} cells={table.rows[index]} query="" />)
        }
      </GridFrame>
    </Card>
  );
}

const styles = StyleSheet.create({ flush: { padding: 0 } });
