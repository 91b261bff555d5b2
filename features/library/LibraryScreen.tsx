import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../components/layout/CardList';
import { Screen } from '../../components/layout/Screen';
import { DeleteSheet } from '../../components/records/DeleteRecord';
import { KINDS } from '../../components/records/kinds';
import { RecordCard } from '../../components/records/RecordCard';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { FailureNotice } from '../../components/ui/Notice';
import { SearchBar } from '../../components/ui/SearchBar';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Segments } from '../../components/ui/Segments';
import { useHandOver } from '../../context/handoff';
import { useLibrary } from '../../context/library';
import { useFilePicker } from '../../hooks/useFilePicker';
import { useNavigate } from '../../hooks/useNavigate';
import { isDamaged } from '../../services/store/records';
import { formatCount } from '../../services/text/phrases';
import { SIZE, SPACE } from '../../theme/tokens';
import { isEmptyLibrary, libraryLines, SHELVES, type LibraryLine, type RecordLine, type Shelf } from './libraryModel';

export function LibraryScreen(): ReactElement {
  const library = useLibrary();
  const navigate = useNavigate();
  const handOver = useHandOver();
  const picker = useFilePicker((file) => navigate.open(`/import?file=${handOver('file', file)}`));
  const [shelf, setShelf] = useState<Shelf>('all');
  const [query, setQuery] = useState<string | null>(null);
  const [deleting, setDeleting] = useState<RecordLine | null>(null);

  const empty = isEmptyLibrary(library);
  const size = empty ? 'regular' : 'main';
  const settings = <IconButton icon="settings-outline" label="Settings" onPress={() => navigate.open('/settings')} />;
  const failure = <FailureNotice failure={picker.failure} />;
  const imports = (
    <>
      <Button label="Import file" icon="document-outline" size={size} onPress={picker.pick} />
      <Button
        label="Paste text"
        icon="clipboard-outline"
        size={size}
        look="tonal"
        onPress={() => navigate.open('/import')}
      />
    </>
  );

  if (empty) {
    return (
      <Screen home title="Rowloupe" tools={settings}>
        <EmptyState
          icon="grid-outline"
          title="No tables yet"
          text="Bring a CSV, such as a bank statement, to check it, shape it and get exact totals. It stays on this phone."
        >
          {imports}
          {failure}
        </EmptyState>
      </Screen>
    );
  }

  function renderLine(line: LibraryLine): ReactElement {
    if (line.type === 'hint') {
      return (
        <AppText kind="note" color="muted">
          {line.text}
        </AppText>
      );
    }
    if (line.type === 'title') {
      return (
        <View style={line.kind !== 'source' && shelf === 'all' && styles.nextSection}>
          <SectionTitle title={KINDS[line.kind].plural}>
            <AppText kind="label" color="muted">
              {formatCount(line.count)}
            </AppText>
          </SectionTitle>
        </View>
      );
    }
    const { kind, entry } = line;
    const askToDelete = (): void => setDeleting(line);
    return (
      <RecordCard
        kind={kind}
        entry={entry}
        onPress={isDamaged(entry) ? askToDelete : () => navigate.open(`/${kind}/${entry.id}`)}
        onDelete={askToDelete}
      />
    );
  }

  const tools = (
    <>
      <IconButton icon="search" label="Search" onPress={() => setQuery(query === null ? '' : null)} />
      {settings}
    </>
  );
  return (
    <Screen home title="Rowloupe" scrolls={false} tools={tools} notices={failure} actions={query === null && imports}>
      <View style={styles.filters}>
        {query !== null && <SearchBar label="Search the Library" query={query} onChange={setQuery} />}
        <Segments
          hideLabel
          label="Show"
          values={SHELVES}
          nameOf={(each) => (each === 'all' ? 'All' : KINDS[each].plural)}
          chosen={shelf}
          onChoose={setShelf}
        />
      </View>
      <CardList
        key={shelf}
        data={libraryLines(library, shelf, query ?? '')}
        keyExtractor={(line) => line.key}
        getItemType={(line) => line.type}
        renderCard={renderLine}
        ListEmptyComponent={
          <EmptyState icon="search" title="Nothing found" text="No name holds that text. Try a shorter word." />
        }
      />
      {deleting && (
        <DeleteSheet
          kind={deleting.kind}
          entry={deleting.entry}
          onDeleted={() => setDeleting(null)}
          onCancel={() => setDeleting(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.content,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
  },
  nextSection: { paddingTop: SPACE.card },
});
