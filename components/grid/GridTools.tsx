import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/theme';
import { SPACE } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { SearchBar } from '../ui/SearchBar';
import { Tappable } from '../ui/Tappable';

interface ChipProps {
  icon: IconName;
  text: string;
  label?: string;
  /** Makes the chip a switch. */
  on?: boolean;
  onPress(): void;
}

function Chip({ icon, text, label = text, on, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  const ink = on ? 'onTint' : 'secondary';
  return (
    <Tappable
      role={on === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={on}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, on && styles.on]}>
        <Icon name={icon} size={16} color={ink} />
        <AppText kind="control" color={ink}>
          {text}
        </AppText>
      </View>
    </Tappable>
  );
}

interface Props {
  /** Null while the search is closed. */
  query: string | null;
  onQuery(query: string | null): void;
  pinned: boolean;
  onPin?(pinned: boolean): void;
  onOverview?(): void;
}

export function GridTools({ query, onQuery, pinned, onPin, onOverview }: Props): ReactElement {
  const styles = useStyles();
  if (query !== null) {
    return (
      <View style={[styles.bar, styles.searching]}>
        <SearchBar label="Search all rows" query={query} onChange={onQuery} />
      </View>
    );
  }
  return (
    <View style={[styles.bar, styles.chips]}>
      <Chip icon="search" text="Search" onPress={() => onQuery('')} />
      {onOverview && <Chip icon="albums-outline" text="Overview" label="Column overview" onPress={onOverview} />}
      {onPin && (
        <Chip icon="pin-outline" text="Pin" label="Pin first column" on={pinned} onPress={() => onPin(!pinned)} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { paddingHorizontal: SPACE.gutter, paddingVertical: 6 },
  searching: { paddingRight: SPACE.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  target: { paddingVertical: 2 },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  on: { borderColor: colors.primary, backgroundColor: colors.tint },
}));
