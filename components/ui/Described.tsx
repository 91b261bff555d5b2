import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

interface Props {
  icon?: IconName;
  title: string;
  text?: string;
}

/** A title over a line of explanation, with an optional icon beside them. */
export function Described({ icon, title, text }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <IconBadge icon={icon} shape="square" />}
      <View style={styles.words}>
        <AppText kind="card">{title}</AppText>
        {text !== undefined && (
          <AppText kind="note" color="secondary">
            {text}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1, gap: 2 },
});
