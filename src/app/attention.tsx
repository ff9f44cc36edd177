export { AttentionScreen as default } from '@/components/findings/AttentionScreen';
