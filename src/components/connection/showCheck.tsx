import { createRef } from 'react';
import type { ViewInstance } from 'react-native';

import { showOverlay } from '@/store/overlays';
import { size } from '@/theme';

import { ConnectionCheck } from './ConnectionCheck';
import { Popover } from '../ui/overlays/Popover';

const anchor = createRef<ViewInstance>();

/** A ref for the badge. The next screen's badge can come before the last one's has gone. */
export function hangCheckFrom(badge: ViewInstance | null): void {
  if (badge) anchor.current = badge;
}

export function showCheck(): void {
  void showOverlay(() => (
    <Popover anchor={anchor} width={size.wideDialog}>
      <ConnectionCheck />
    </Popover>
  ));
}
