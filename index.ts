import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { clipboard } from './adapters/clipboard';
import { files } from './adapters/files';
import { haptics } from './adapters/haptics';
import { ids } from './adapters/ids';
import { inbox, picker } from './adapters/incoming';
import { pdf } from './adapters/pdf';
import { shell } from './adapters/shell';
import { openStore } from './adapters/sqlite';
import { Rowloupe } from './Rowloupe';
import type { Device } from './services/device/device';

const device: Device = { openStore, picker, inbox, files, pdf, ids, clipboard, haptics, shell };

registerRootComponent(() => createElement(Rowloupe, { device }));
