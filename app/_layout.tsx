export { RootLayout as default } from '@/src/screens/shell/RootLayout';

export const unstable_settings = { anchor: '(tabs)' };
