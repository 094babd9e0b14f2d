export { SelfCheck as default } from '@/screens/self-check/SelfCheck';
