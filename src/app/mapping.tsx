export { MappingScreen as default } from '@/components/mapping/MappingScreen';
