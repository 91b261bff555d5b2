import { exportForBrowser } from './expo';

void exportForBrowser('dev');
