import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { themedStyles } from '../../theme/theme';
import { TYPE } from '../../theme/tokens';

interface Props extends TextProps {
  kind?: keyof typeof TYPE;
  color?: ColorName;
}

export function AppText({ kind = 'body', color = 'text', style, ...props }: Props): ReactElement {
  const inks = useInks();
  return <Text {...props} style={[kinds[kind], inks[color], style]} />;
}

const kinds = StyleSheet.create(TYPE);

const useInks = themedStyles<Record<string, TextStyle>>((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
