export { ResumeTips as default } from '@/screens/guides/ResumeTips';
