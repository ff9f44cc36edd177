export { ControlScreen as default } from '@/components/control/ControlScreen';
