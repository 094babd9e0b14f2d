export { AttemptScreen as default } from '@/screens/attempt/AttemptScreen';
