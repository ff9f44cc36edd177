import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import Radio from 'lucide-react-native/icons/radio';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';

import type { StepType } from '@/lib/model/mission';

import type { Glyph } from '../ui/Icon';

export const STEP_GLYPHS: Record<StepType, Glyph> = {
  waypoint: MapPin,
  service: ArrowLeftRight,
  publish: Radio,
  action: Target,
  wait: Timer,
  capture: Camera,
};
