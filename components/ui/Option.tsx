import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTick } from '../../hooks/useTick';
import { themedStyles } from '../../theme/theme';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  name: string;
  detail?: string;
  chosen: boolean;
  onChoose(): void;
}

/** One row of a list of radio buttons. */
export function Option({ name, detail, chosen, onChoose }: Props): ReactElement {
  const styles = useStyles();
  const tick = useTick();
  return (
    <Tappable
      role="radio"
      aria-label={detail ? `${name}: ${detail}` : name}
      aria-checked={chosen}
      style={[styles.row, chosen && styles.chosen]}
      onPress={() => {
        tick();
        onChoose();
      }}
    >
      <Icon name={chosen ? 'radio-button-on' : 'radio-button-off'} size={22} color={chosen ? 'primary' : 'edge'} />
      <View style={styles.words}>
        <AppText kind={chosen || detail ? 'card' : 'body'} color={chosen ? 'onTint' : 'text'}>
          {name}
        </AppText>
        {detail !== undefined && (
          <AppText kind="note" color="secondary">
            {detail}
          </AppText>
        )}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  chosen: { backgroundColor: colors.tint },
  words: { flexShrink: 1 },
}));
