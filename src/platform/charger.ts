import { BatteryState, useBatteryState } from 'expo-battery';

/** False where the device cannot say. */
export function useIsOffCharger(): boolean {
  return useBatteryState() === BatteryState.UNPLUGGED;
}
