export { Editor as default } from '@/screens/editor/Editor';
