export { SpecialtyStep as default } from '@/screens/onboarding/Steps';
