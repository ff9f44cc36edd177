export { MovePlacesScreen as default } from '@/components/bookmarks/MovePlacesScreen';
