/* A first-person view, one ray for each column of pixels. */
import { DIAL } from './dial';
import { PAINT, SHADES } from './palette';
import { CEILING_M, type Look, SURFACES } from './surfaces';
import { clamp, type Point, type Pose2D } from '../../base/geometry/pose';
import type { Sliced } from '../../base/time/slices';
import type { Terrain } from '../world/terrain';
import type { Box } from '../world/world';

export interface PaintedGauge extends Point {
  paintAt(x: number, y: number): number;
}

const EYE_M = 0.9;
const HALF_VIEW_RAD = 0.62;
const SIGHT_M = 40;
const NEAREST_M = 0.05;
/** Leaves room in each paint's run of shades for a surface's own darker lines. */
const DIMMEST = SHADES - 9;

const shadeAt = (depthM: number): number => Math.min(DIMMEST, Math.floor(depthM / 2.2));

function isIn({ x, y, widthM, depthM }: Box, point: Point): boolean {
  const slackM = 0.02;
  const [intoX, intoY] = [point.x - x + slackM, point.y - y + slackM];
  return intoX > 0 && intoY > 0 && intoX < widthM + 2 * slackM && intoY < depthM + 2 * slackM;
}

function metresToLeave(box: Box, from: Point, dx: number, dy: number): number {
  const toSideM = Math.abs((box.x + (dx > 0 ? box.widthM : 0) - from.x) / dx);
  const toEndM = Math.abs((box.y + (dy > 0 ? box.depthM : 0) - from.y) / dy);
  return Math.min(toSideM, toEndM);
}

export class Renderer {
  readonly height: number;
  private readonly rows: Uint8Array;
  private readonly focal: number;
  /** For each row of pixels, how far ahead its floor or ceiling is, and how dim. */
  private readonly rowDepthsM: Float64Array;
  private readonly rowShades: Uint8Array;

  constructor(
    private readonly terrain: Terrain,
    readonly width: number,
  ) {
    this.height = 2 * Math.round((width * 9) / 32);
    this.rows = new Uint8Array((width + 1) * this.height);
    this.focal = width / 2 / Math.tan(HALF_VIEW_RAD);
    this.rowDepthsM = new Float64Array(this.height).map((_, row) => {
      const below = row + 0.5 - this.height / 2;
      return (this.focal * (below > 0 ? EYE_M : EYE_M - CEILING_M)) / below;
    });
    this.rowShades = new Uint8Array(this.height).map((_, row) => shadeAt(this.rowDepthsM[row]!));
  }

  /** The rows of a palette PNG. They are overwritten by the next call. */
  *render(eye: Pose2D, gauges: PaintedGauge[]): Sliced<Uint8Array> {
    for (let column = 0; column < this.width; column++) {
      this.drawColumn(column, eye, gauges);
      yield;
    }
    return this.rows;
  }

  /** Where a dial that faces the eye appears, in shares of the picture. */
  boxOf(eye: Pose2D, dial: Point): Record<'left' | 'top' | 'right' | 'bottom', number> {
    const [dx, dy] = [dial.x - eye.x, dial.y - eye.y];
    const [cos, sin] = [Math.cos(eye.theta), Math.sin(eye.theta)];
    const pixelsPerM = this.focal / (dx * cos + dy * sin);
    const x = this.width / 2 + (dx * sin - dy * cos) * pixelsPerM;
    const y = this.height / 2 - (DIAL.centreM - EYE_M) * pixelsPerM;
    const reach = DIAL.top * DIAL.radiusM * pixelsPerM;
    return {
      left: (x - reach) / this.width,
      top: (y - reach) / this.height,
      right: (x + reach) / this.width,
      bottom: (y + reach) / this.height,
    };
  }

  /** Draws from near to far. All that stands is taller than the eye, so only its top is seen past. */
  private drawColumn(column: number, eye: Pose2D, gauges: PaintedGauge[]): void {
    const offAxis = Math.atan((this.width / 2 - column - 0.5) / this.focal);
    const angle = eye.theta + offAxis;
    const [dx, dy, depthShare] = [Math.cos(angle), Math.sin(angle), Math.cos(offAxis)];
    const pointAt = (rangeM: number): Point => ({ x: eye.x + dx * rangeM, y: eye.y + dy * rangeM });
    const drawGauges = (
      isAlongY: boolean,
      alongM: number,
      acrossM: number,
      depthM: number,
    ): void => {
      const rightward = isAlongY ? -Math.sign(dx) : Math.sign(dy);
      for (const gauge of gauges) {
        if (Math.abs((isAlongY ? gauge.x : gauge.y) - acrossM) > 0.1) continue;
        const asideM = rightward * (alongM - (isAlongY ? gauge.y : gauge.x));
        this.drawGauge(column, gauge, asideM / DIAL.radiusM, depthM);
      }
    };
    let floorFrom = this.height / 2;
    let ceilingTo = this.height / 2;

    for (let rangeM = 0, isNearest = true; ; isNearest = false) {
      const hit = this.terrain.castRay(pointAt(rangeM), angle, SIGHT_M - rangeM);
      if (!hit) break;
      rangeM += hit.rangeM;
      const point = pointAt(rangeM);
      const fixture = this.terrain.world.fixtures?.find((box) => isIn(box, point));
      const look: Look = hit.face === 'cart' ? 'cart' : (fixture?.look ?? 'wall');
      const depthM = Math.max(NEAREST_M, rangeM * depthShare);
      const isAlongY = hit.face === 'alongY';
      const shade = Math.min(DIMMEST, shadeAt(depthM) + (isAlongY ? 1 : 0));
      if (isNearest) floorFrom = ceilingTo = this.rowOf(0, depthM);

      const [alongM, acrossM] = isAlongY ? [point.y, point.x] : [point.x, point.y];
      for (const [topM, paint] of SURFACES[look](alongM, acrossM)) {
        const top = Math.min(ceilingTo, this.rowOf(topM, depthM));
        this.fill(column, top, ceilingTo, paint + shade);
        ceilingTo = top;
      }
      if (isNearest) drawGauges(isAlongY, alongM, acrossM, depthM);
      if (look === 'wall' || ceilingTo === 0) break;
      rangeM += (fixture ? metresToLeave(fixture, point, dx, dy) : 0) + NEAREST_M;
    }
    this.drawFloorAndCeiling(
      column,
      eye,
      { x: dx / depthShare, y: dy / depthShare },
      ceilingTo,
      floorFrom,
    );
  }

  private drawGauge(column: number, gauge: PaintedGauge, x: number, depthM: number): void {
    if (Math.abs(x) > DIAL.top) return;
    const { rows, width, height, focal } = this;
    const shade = shadeAt(depthM);
    const end = this.rowOf(DIAL.centreM + DIAL.bottom * DIAL.radiusM, depthM);
    for (let row = this.rowOf(DIAL.centreM + DIAL.top * DIAL.radiusM, depthM); row < end; row++) {
      const heightM = EYE_M + ((height / 2 - row - 0.5) * depthM) / focal;
      const paint = gauge.paintAt(x, (heightM - DIAL.centreM) / DIAL.radiusM);
      if (paint >= 0) rows[row * (width + 1) + column + 1] = paint + shade;
    }
  }

  /** `step` is the way that this column looks, per metre of depth. */
  private drawFloorAndCeiling(
    column: number,
    { x: eyeX, y: eyeY }: Point,
    { x: stepX, y: stepY }: Point,
    ceilingTo: number,
    floorFrom: number,
  ): void {
    const { rows, rowDepthsM, rowShades, height } = this;
    const { floor, ceiling, white } = PAINT;
    const stride = this.width + 1;
    // Counted in half metres from far away, so that the bit operators round down.
    const [fromX, fromY] = [2 * eyeX + 2 ** 20, 2 * eyeY + 2 ** 20];
    for (let row = 0, at = column + 1; row < ceilingTo; row++, at += stride) {
      const reach = 2 * rowDepthsM[row]!;
      const isLamp = ((fromX + stepX * reach) & 7) < 3 && ((fromY + stepY * reach) & 7) === 0;
      rows[at] = isLamp ? white : ceiling + rowShades[row]!;
    }
    for (let row = floorFrom, at = row * stride + column + 1; row < height; row++, at += stride) {
      const reach = 2 * rowDepthsM[row]!;
      const isDarkSlab = ((fromX + stepX * reach) ^ (fromY + stepY * reach)) & 2;
      rows[at] = floor + rowShades[row]! + (isDarkSlab >> 1) + (row - floorFrom < 2 ? 4 : 0);
    }
  }

  private rowOf(heightM: number, depthM: number): number {
    const row = this.height / 2 - (this.focal * (heightM - EYE_M)) / depthM;
    return clamp(Math.round(row), 0, this.height);
  }

  private fill(column: number, top: number, bottom: number, paint: number): void {
    const { rows } = this;
    const stride = this.width + 1;
    const end = bottom * stride;
    for (let at = top * stride + column + 1; at < end; at += stride) rows[at] = paint;
  }
}
