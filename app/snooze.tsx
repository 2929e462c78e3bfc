export { SnoozeScreen as default } from '@/screens/snooze-screen';
