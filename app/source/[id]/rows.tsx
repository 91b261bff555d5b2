export { RowsScreen as default } from '../../../features/rows/RowsScreen';
