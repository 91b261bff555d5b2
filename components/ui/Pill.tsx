import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from './AppText';

export function Pill({ text, tone }: { text: string; tone: Tone }): ReactElement {
  const { ink, ground } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: useColors()[ground] }]}>
      <AppText kind="label" color={ink}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
  },
});
