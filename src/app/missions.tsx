export { MissionsScreen as default } from '@/components/missions/list/MissionsScreen';
