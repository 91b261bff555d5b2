import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { Sheet } from '../../components/layout/Sheet';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Confirmation } from '../../components/ui/Confirmation';
import { Described } from '../../components/ui/Described';
import { FailureNotice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Segments } from '../../components/ui/Segments';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useSettings } from '../../context/settings';
import { useAction } from '../../hooks/useAction';
import { APPEARANCES } from '../../services/store/records';
import { capitalised } from '../../services/text/phrases';

export function SettingsScreen(): ReactElement {
  const { settings, change } = useSettings();
  const { run, failure } = useAction(0);
  const [confirming, setConfirming] = useState(false);
  const close = (): void => setConfirming(false);
  return (
    <Screen title="Settings">
      <FailureNotice failure={failure} />
      <SectionTitle title="Export" />
      <Card>
        <SwitchRow
          icon="shield-checkmark-outline"
          label="Formula protection"
          hint="Puts an apostrophe before values that a spreadsheet could run, such as =SUM(A1)."
          on={settings.formulaProtection}
          onChange={(on) => (on ? run(() => change('formulaProtection', true)) : setConfirming(true))}
        />
      </Card>
      <SectionTitle title="Appearance" />
      <Card>
        <Segments
          hideLabel
          label="Appearance"
          values={APPEARANCES}
          nameOf={capitalised}
          chosen={settings.appearance}
          onChoose={(appearance) => run(() => change('appearance', appearance))}
        />
      </Card>
      <SectionTitle title="Privacy" />
      <Card>
        <Described
          icon="lock-closed-outline"
          title="No data is collected"
          text="Rowloupe works offline. It has no account, advertising, analytics or cloud sync. Your data leaves this phone only when you share it."
        />
        <Described
          icon="cloud-offline-outline"
          title="No backup or transfer"
          text="Your Library is kept out of cloud backups and does not move to a new phone. Export what you want to keep."
        />
        <Described
          icon="trash-outline"
          title="Deleting erases"
          text="A deleted record is overwritten in storage. Your original files are never changed."
        />
      </Card>
      <AppText kind="label" color="muted" style={styles.version}>
        Rowloupe {Constants.expoConfig?.version}
      </AppText>
      {confirming && (
        <Sheet title="Exported values will not be altered" onClose={close}>
          <Confirmation
            message="A spreadsheet may run a value that starts with =, +, - or @ as a formula. Turn protection off only for data that you trust."
            confirmLabel="Turn off"
            onConfirm={() => change('formulaProtection', false).then(close)}
            onCancel={close}
          />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { textAlign: 'center' } });
