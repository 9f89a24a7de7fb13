export { SetlistScreen as default } from '@/src/screens/setlist/SetlistScreen';
