import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useDevice } from '../../context/device';
import { unheeded } from '../../services/device/failure';
import type { Appearance } from '../../services/store/records';
import { COLORS } from '../../theme/colors';
import { SchemeContext } from '../../theme/theme';

/** Applies the appearance to the app and to the system's parts around it, then takes the splash screen away. */
export function Themed({ appearance, children }: { appearance: Appearance; children: ReactNode }): ReactElement {
  const { shell } = useDevice();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? system : appearance;
  useEffect(() => unheeded(shell.setAppearance(appearance, COLORS[scheme].page)), [shell, appearance, scheme]);
  useEffect(() => unheeded(shell.reveal()), [shell]);
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </SchemeContext>
  );
}
