import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { clipboard } from '../adapters/clipboard';
import { ids } from '../adapters/ids';
import { openStore } from '../adapters/sqlite';
import { Rowloupe } from '../Rowloupe';
import type { Device } from '../services/device/device';
import { inbox, picker } from './standIns/incoming';
import { files, pdf } from './standIns/outgoing';
import { haptics, shell } from './standIns/window';

const device: Device = { openStore, ids, clipboard, picker, inbox, files, pdf, haptics, shell };

registerRootComponent(() => createElement(Rowloupe, { device }));
