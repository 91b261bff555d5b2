import { useRef, useState, type ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { themedStyles, useColors } from '../../theme/theme';
import { RADIUS, SIZE, SPACE, TYPE } from '../../theme/tokens';
import { useScroller } from '../layout/ScrollArea';

export interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
}

/** A text box that keeps what is typed exactly, and stays in view when the keyboard opens. */
export function Input({ label, invalid, style, ...props }: InputProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const scroller = useScroller();
  const box = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      ref={box}
      aria-label={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      placeholderTextColor={colors.muted}
      onFocus={() => {
        setFocused(true);
        scroller?.keepInView(box.current);
      }}
      onBlur={() => setFocused(false)}
      {...props}
      style={[styles.box, focused && styles.focused, invalid && styles.invalid, style]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    minHeight: SIZE.button,
    minWidth: 0,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: TYPE.body.fontSize,
  },
  focused: { borderColor: colors.primary, outlineColor: colors.primary, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}));
