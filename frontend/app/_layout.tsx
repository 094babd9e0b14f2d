export { Root as default } from '@/screens/shell/Root';
export { Crash as ErrorBoundary } from '@/screens/shell/Crash';
