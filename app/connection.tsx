export { ConnectionScreen as default } from '@/screens/connection-screen';
