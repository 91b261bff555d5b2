import { randomUUID } from 'expo-crypto';
import type { Ids } from '../services/device/device';

export const ids: Ids = { next: () => randomUUID() };
