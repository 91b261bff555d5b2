export { ShapingScreen as default } from '../../../features/shaping/ShapingScreen';
