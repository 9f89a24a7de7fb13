export { StageScreen as default } from '@/src/screens/stage/StageScreen';
