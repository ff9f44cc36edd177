export { StandbyScreen as default } from '@/components/schedule/StandbyScreen';
