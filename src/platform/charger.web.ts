import { useQuery } from '@tanstack/react-query';
import { BatteryState, getBatteryStateAsync } from 'expo-battery';

const LOOK_MS = 10_000;

/** It asks again and again, since expo-battery's listener throws in a browser. */
export function useIsOffCharger(): boolean {
  const query = { queryKey: ['charger'], queryFn: getBatteryStateAsync, refetchInterval: LOOK_MS };
  return useQuery(query).data === BatteryState.UNPLUGGED;
}
