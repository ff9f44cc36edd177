import { router } from 'expo-router';

/** From the run screen itself, this shows the other run in its place. */
export function openRun(id: string): void {
  router.navigate({ pathname: '/run', params: { id } });
}
