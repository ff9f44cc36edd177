import { palettePng } from './png';
import type { Pose2D } from '../../geometry/pose';
import type { Terrain } from '../world/terrain';


const GREYS = Uint8Array.from({ length: 768 }, (_, index) => index / 3);

/** Makes the PNG that a camera at a pose would see. */
export function createViewer(terrain: Terrain, width: number): (pose: Pose2D) => Uint8Array {
  const height = Math.round((width * 9) / 16);
  return (pose) => {
    const rows = new Uint8Array((width + 1) * height);
    for (let x = 0; x < width; x++) {
      const rangeM = terrain.castRay(pose, pose.theta + 0.6 - (1.2 * x) / width, 20)?.rangeM ?? 20;
      for (let y = 0; y < height; y++) {
        const isWall = Math.abs(y - height / 2) < height / rangeM;
        rows[y * (width + 1) + x + 1] = isWall ? 230 - rangeM * 8 : 60;
      }
    }
    return palettePng(width, rows)(GREYS);
  };
}
