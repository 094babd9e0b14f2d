export { Rehearse as default } from '@/screens/rehearse/Rehearse';
