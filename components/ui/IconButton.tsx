import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Draws a grey disc behind the icon. */
  disc?: boolean;
}

export function IconButton({ icon, label, onPress, disc = false }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} onPress={() => onPress()} style={styles.centred}>
      <View style={[styles.centred, disc && styles.disc]}>
        <Icon name={icon} size={22} color={disc ? 'text' : 'secondary'} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  centred: { alignItems: 'center', justifyContent: 'center' },
  disc: { width: 40, height: 40, borderRadius: 20, backgroundColor: colors.track },
}));
