import { useCallback, useState, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ButtonRow } from '../../../components/layout/ButtonRow';
import { Sheet } from '../../../components/layout/Sheet';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { InlineError } from '../../../components/ui/Labelled';
import { nameError } from '../../../services/shaping/columns';
import type { Row } from '../../../services/table/table';
import { quoted } from '../../../services/text/phrases';
import { SIZE } from '../../../theme/tokens';
import { moved, outputColumns, type DraftColumn } from '../shapingModel';
import { useReorder } from '../useReorder';
import { ColumnRow } from './ColumnRow';
import { Part } from './Part';

interface Props {
  headers: Row;
  columns: readonly DraftColumn[];
  onChange: Dispatch<SetStateAction<readonly DraftColumn[]>>;
  startFolded: boolean;
}

/** From this many columns on, ticking each by hand is a chore. */
const MANY = 5;

function placeOf(columns: readonly DraftColumn[], id: number): number {
  return columns.findIndex(({ sourceIndex }) => sourceIndex === id);
}

export function ColumnsPart({ headers, columns, onChange, startFolded }: Props): ReactElement {
  const rowHeight = Math.round(SIZE.mainAction * Math.max(1, useWindowDimensions().fontScale * 0.85));
  const [folded, setFolded] = useState(startFolded);
  const [moving, setMoving] = useState<number | null>(null);

  const move = useCallback(
    (id: number, place: number) => onChange((all) => moved(all, placeOf(all, id), place)),
    [onChange],
  );
  const step = useCallback(
    (id: number, by: number) => onChange((all) => moved(all, placeOf(all, id), placeOf(all, id) + by)),
    [onChange],
  );
  const edit = useCallback(
    (edited: DraftColumn) =>
      onChange((all) => all.map((column) => (column.sourceIndex === edited.sourceIndex ? edited : column))),
    [onChange],
  );
  const reorder = useReorder(
    columns.map(({ sourceIndex }) => sourceIndex),
    rowHeight,
    move,
  );

  const output = outputColumns(columns);
  const complete = output.length === columns.length;
  const tool = (
    <>
      <AppText kind="label" color="muted">
        {output.length} of {columns.length}
      </AppText>
      <IconButton
        icon={folded ? 'chevron-down' : 'chevron-up'}
        label={folded ? 'Show columns' : 'Hide columns'}
        onPress={() => setFolded(!folded)}
      />
    </>
  );
  return (
    <Part title="Columns" tool={tool}>
      {output.length === 0 && <InlineError message="No column is included." />}
      {!folded && columns.length >= MANY && (
        <Button
          label={complete ? 'Include none' : 'Include all'}
          look="quiet"
          size="small"
          onPress={() => onChange(columns.map((column) => ({ ...column, included: !complete })))}
        />
      )}
      {!folded && (
        <View style={{ height: rowHeight * columns.length }}>
          {columns.map((column) => (
            <ColumnRow
              key={column.sourceIndex}
              column={column}
              heading={headers[column.sourceIndex]}
              error={column.included ? nameError(column, output) : null}
              reorder={reorder}
              onChange={edit}
              onStep={step}
              onAskToMove={setMoving}
            />
          ))}
        </View>
      )}
      {moving !== null && (
        <Sheet title={`Move ${quoted(headers[moving])}`} onClose={() => setMoving(null)}>
          <AppText aria-live="polite" color="secondary">
            Position {placeOf(columns, moving) + 1} of {columns.length}
          </AppText>
          <ButtonRow>
            <Button
              label="To the top"
              look="tonal"
              disabled={placeOf(columns, moving) === 0}
              onPress={() => move(moving, 0)}
            />
            <Button
              label="Move up"
              look="tonal"
              disabled={placeOf(columns, moving) === 0}
              onPress={() => step(moving, -1)}
            />
            <Button
              label="Move down"
              look="tonal"
              disabled={placeOf(columns, moving) === columns.length - 1}
              onPress={() => step(moving, 1)}
            />
          </ButtonRow>
        </Sheet>
      )}
    </Part>
  );
}
