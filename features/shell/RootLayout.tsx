import { useFonts } from 'expo-font';
import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ICON_FONT } from '../../components/ui/Icon';
import { useDevice } from '../../context/device';
import { HandoffProvider } from '../../context/handoff';
import { useLaunch } from '../../context/launch';
import { LibraryProvider } from '../../context/library';
import { SettingsProvider, useSettings } from '../../context/settings';
import { unheeded } from '../../services/device/failure';
import { NewerStoreError } from '../../services/store/store';
import { useColors } from '../../theme/theme';
import { Halted } from './Halted';
import { Themed } from './Themed';
import { useInbox } from './useInbox';

function Screens(): ReactElement {
  useInbox();
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: useColors().page } }} />;
}

function ThemedScreens(): ReactElement {
  return (
    <Themed appearance={useSettings().settings.appearance}>
      <Screens />
    </Themed>
  );
}

export function RootLayout(): ReactElement | null {
  const { files } = useDevice();
  const { launch, retry } = useLaunch();
  const [fontLoaded, fontError] = useFonts(ICON_FONT);
  useEffect(() => unheeded(files.sweep()), [files]);

  if (!launch || !(fontLoaded || fontError)) return null;
  if ('error' in launch) {
    const { error } = launch;
    return (
      <Themed appearance="system">
        {error instanceof NewerStoreError ? (
          <Halted
            title="Update Rowloupe"
            text="A newer version of the app saved your Library. It is untouched, and opens again after you update."
            error={error}
          />
        ) : (
          <Halted
            title="Could not open your Library"
            text="Nothing was changed or erased. Free some storage or restart the phone, then try again."
            error={error}
            onRetry={retry}
          />
        )}
      </Themed>
    );
  }

  const { store, settings, library } = launch.stored;
  return (
    <GestureHandlerRootView>
      <SettingsProvider store={store} initial={settings}>
        <LibraryProvider store={store} initial={library}>
          <HandoffProvider>
            <ThemedScreens />
          </HandoffProvider>
        </LibraryProvider>
      </SettingsProvider>
    </GestureHandlerRootView>
  );
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Themed appearance="system">
      <Halted
        title="Something went wrong"
        text="Your sources, recipes and reports are safe."
        error={error}
        onRetry={retry}
      />
    </Themed>
  );
}
