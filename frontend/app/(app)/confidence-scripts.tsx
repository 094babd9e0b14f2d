export { ConfidenceScripts as default } from '@/screens/guides/ConfidenceScripts';
