export { AgreeStep as default } from '@/screens/onboarding/Steps';
