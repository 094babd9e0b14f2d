export { OnboardingStack as default } from '@/screens/onboarding/OnboardingStack';
