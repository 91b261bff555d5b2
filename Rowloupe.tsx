import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { DeviceContext } from './context/device';
import type { Device } from './services/device/device';

const routes = require.context('./app');

/** The whole app. Each entry point hands it the device that it runs on. */
export function Rowloupe({ device }: { device: Device }): ReactElement {
  return (
    <DeviceContext value={device}>
      <ExpoRoot context={routes} />
    </DeviceContext>
  );
}
