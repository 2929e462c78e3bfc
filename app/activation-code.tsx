export { ActivationCodeScreen as default } from '@/screens/activation-code-screen';
