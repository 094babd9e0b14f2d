export { Stories as default } from '@/screens/stories/Stories';
