export { MockScreen as default } from '@/screens/mock/MockScreen';
