export { AutoConnectScreen as default } from '@/screens/auto-connect-screen';
