export { MyAnswers as default } from '@/screens/answers/MyAnswers';
