import type { ViewTransform } from '@/lib/base/geometry/viewport';

type Step =
  { translateX: number } | { translateY: number } | { scaleX: number } | { scaleY: number };

/** `scale` would shrink z too, and Android draws nothing whose determinant is under 1e-5. */
export function flatTransform({ translateX, translateY, scale }: ViewTransform): Step[] {
  'worklet';
  return [{ translateX }, { translateY }, { scaleX: scale }, { scaleY: scale }];
}
