import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { excerpt } from '../../services/text/visible';
import { themedStyles } from '../../theme/theme';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';
import { Sheet } from '../layout/Sheet';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Labelled } from './Labelled';
import { Option } from './Option';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  names: readonly string[];
  /** An index into `names`. */
  chosen: number;
  onChoose(index: number): void;
}

const LONGEST_NAME = 160;

/** A field that opens a sheet of choices. */
export function Select({ label, names, chosen, onChoose }: Props): ReactElement {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const current = excerpt(names[chosen], LONGEST_NAME);
  return (
    <View>
      <Labelled label={label}>
        <Tappable
          aria-label={`${label}: ${current}`}
          aria-expanded={open}
          onPress={() => setOpen(true)}
          style={styles.box}
        >
          <AppText kind="card" numberOfLines={2} style={styles.current}>
            {current}
          </AppText>
          <Icon name="chevron-down" size={18} />
        </Tappable>
      </Labelled>
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {names.map((name, index) => (
              <Option
                key={index}
                name={excerpt(name, LONGEST_NAME)}
                chosen={index === chosen}
                onChoose={() => {
                  setOpen(false);
                  if (index !== chosen) onChoose(index);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  current: { flexShrink: 1 },
}));
