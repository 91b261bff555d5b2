import type { ReactElement } from 'react';
import { useLibrary } from '../../context/library';
import { isDamaged, type Listed, type Listings } from '../../services/store/records';
import { CardList } from '../layout/CardList';
import { Sheet } from '../layout/Sheet';
import { EmptyState } from '../ui/EmptyState';
import { RecordCard } from './RecordCard';

const NOTHING_YET = {
  source: {
    icon: 'grid-outline',
    title: 'No sources yet',
    text: 'Import a CSV with the headings that this recipe needs.',
  },
  recipe: {
    icon: 'bookmark-outline',
    title: 'No recipes yet',
    text: 'Start a new shaping and tap "Save as recipe" to use its steps again.',
  },
} as const;

interface Props<Kind extends keyof typeof NOTHING_YET> {
  kind: Kind;
  refusalOf(record: Listings[Kind]): string | null;
  onChoose(record: Listings[Kind]): void;
  onClose(): void;
}

/** Picks a Source for a recipe, or a recipe for a Source. Those that do not fit come last, with the reason. */
export function PairingSheet<Kind extends keyof typeof NOTHING_YET>({
  kind,
  refusalOf,
  onChoose,
  onClose,
}: Props<Kind>): ReactElement {
  const entries: readonly Listed<Kind>[] = useLibrary()[kind];
  const choices = entries
    .flatMap((entry) => (isDamaged(entry) ? [] : [{ record: entry, refusal: refusalOf(entry) }]))
    .sort((left, right) => Number(left.refusal !== null) - Number(right.refusal !== null));
  return (
    <Sheet title={`Choose a ${kind}`} scrolls={choices.length === 0} onClose={onClose}>
      {choices.length === 0 ? (
        <EmptyState {...NOTHING_YET[kind]} />
      ) : (
        <CardList
          data={choices}
          keyExtractor={({ record }) => record.id}
          renderCard={({ record, refusal }) => (
            <RecordCard
              kind={kind}
              entry={record}
              refusal={refusal && `Incompatible. ${refusal}`}
              onPress={() => {
                onClose();
                onChoose(record);
              }}
            />
          )}
        />
      )}
    </Sheet>
  );
}
