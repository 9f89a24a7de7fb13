export { SimpleScreen as default } from '@/src/screens/simple/SimpleScreen';
