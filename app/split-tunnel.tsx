export { SplitTunnelScreen as default } from '@/screens/split-tunnel-screen';
