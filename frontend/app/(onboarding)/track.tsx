export { TrackStep as default } from '@/screens/onboarding/Steps';
