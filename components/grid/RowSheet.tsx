import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../context/device';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { explained } from '../../services/device/failure';
import type { Table } from '../../services/table/table';
import { countOf } from '../../services/text/phrases';
import { excerpt, LONGEST_BLOCK, valueBlock } from '../../services/text/visible';
import { themedStyles } from '../../theme/theme';
import { SPACE } from '../../theme/tokens';
import { Sheet } from '../layout/Sheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { FailureNotice } from '../ui/Notice';

const COPIED_MS = 1500;

function Value({ heading, cell }: { heading: string; cell: string }): ReactElement {
  const styles = useStyles();
  const { clipboard } = useDevice();
  const { run, busy, failure } = useAction(COPIED_MS);
  const [written, setWritten] = useState(false);
  const [length, setLength] = useState(LONGEST_BLOCK);
  const copied = busy && written;
  useAnnouncement(copied ? 'Copied' : null);

  async function copy(): Promise<void> {
    setWritten(false);
    await explained(clipboard.write(cell), 'Could not copy. Try again.');
    setWritten(true);
  }

  return (
    <View style={styles.value}>
      <View style={styles.row}>
        <View style={styles.words}>
          <AppText kind="label" color="muted">
            {valueBlock(heading)}
          </AppText>
          <AppText selectable color={cell === '' ? 'muted' : 'text'} style={cell === '' && styles.empty}>
            {cell === '' ? 'empty' : valueBlock(cell, length)}
          </AppText>
        </View>
        {cell !== '' && (
          <IconButton
            icon={copied ? 'checkmark' : 'copy-outline'}
            label={copied ? 'Copied' : `Copy ${excerpt(heading, 40)}`}
            onPress={() => run(copy)}
          />
        )}
      </View>
      {cell.length > length && (
        <Button
          label={`Show more of ${countOf(cell.length, 'character')}`}
          look="tonal"
          size="small"
          onPress={() => setLength(length * 4)}
        />
      )}
      <FailureNotice failure={failure} />
    </View>
  );
}

interface Props {
  table: Table;
  index: number;
  /** The rows that Previous and Next step through, also those past the grid's last. */
  among: readonly number[];
  /** Null closes the sheet. */
  onMove(index: number | null): void;
}

export function RowSheet({ table, index, among, onMove }: Props): ReactElement {
  const place = among.indexOf(index);
  return (
    <Sheet
      title={`Row ${index + 1}`}
      onClose={() => onMove(null)}
      actions={
        <>
          <Button
            label="Previous"
            icon="chevron-up"
            look="tonal"
            disabled={place === 0}
            onPress={() => onMove(among[place - 1])}
          />
          <Button
            label="Next"
            icon="chevron-down"
            look="tonal"
            disabled={place === among.length - 1}
            onPress={() => onMove(among[place + 1])}
          />
        </>
      }
    >
      <View key={index}>
        {table.headers.map((heading, column) => (
          <Value key={column} heading={heading} cell={table.rows[index][column]} />
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  value: { gap: SPACE.sm, paddingVertical: SPACE.sm, borderTopWidth: 1, borderTopColor: colors.hairline },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flex: 1, gap: 2, paddingVertical: 2 },
  empty: { fontStyle: 'italic' },
}));
