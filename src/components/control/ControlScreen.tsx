import type { ReactNode } from 'react';

import { useSession } from '@/store/session';

import { DrivePad } from './DrivePad';
import { CanvasScreen } from '../shell/CanvasScreen';

export function ControlScreen(): ReactNode {
  const { profile } = useSession();
  return <CanvasScreen title={profile.name} canvas={null} footer={<DrivePad />} />;
}
