export { AlwaysOnScreen as default } from '@/screens/always-on-screen';
