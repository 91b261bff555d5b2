export { SourceScreen as default } from '../../../features/source/SourceScreen';
