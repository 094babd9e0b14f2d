export { MockSetup as default } from '@/screens/mock/MockSetup';
