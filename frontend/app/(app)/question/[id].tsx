export { QuestionScreen as default } from '@/screens/question/QuestionScreen';
