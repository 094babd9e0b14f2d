export { Readiness as default } from '@/screens/readiness/Readiness';
