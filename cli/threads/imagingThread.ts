/* Decoding a large photo takes several times as long as a Stop may. */
import { serveMethods } from './startThread';
import { pixelWork } from '../imaging';

serveMethods(pixelWork());
