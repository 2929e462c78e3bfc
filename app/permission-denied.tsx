export { PermissionDeniedScreen as default } from '@/screens/permission-denied-screen';
