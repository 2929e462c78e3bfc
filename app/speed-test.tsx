export { SpeedTestScreen as default } from '@/screens/speed-test-screen';
