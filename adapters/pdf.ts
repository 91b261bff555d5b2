import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import type { Pdf } from '../services/device/device';
import { PAGE } from '../services/report/page';
import { newExportFile } from './folders';

export const pdf: Pdf = {
  // Android takes its margins from the page's CSS, and iOS from the option below.
  cssMargins: Platform.OS !== 'ios',
  async render(html, name) {
    const { width, height, margin } = PAGE;
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const printed = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
    const file = newExportFile(name);
    await new File(printed.uri).move(file);
    return file.uri;
  },
};
