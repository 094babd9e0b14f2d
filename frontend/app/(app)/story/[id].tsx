export { StoryForm as default } from '@/screens/stories/StoryForm';
