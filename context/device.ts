import { createContext } from 'react';
import type { Device } from '../services/device/device';
import { useRequired } from './required';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  return useRequired(DeviceContext);
}
