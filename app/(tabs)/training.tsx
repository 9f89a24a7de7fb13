export { TrainingScreen as default } from '@/src/screens/training/TrainingScreen';
