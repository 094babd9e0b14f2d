import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useStoredProfile } from '@/queries/profile';

export default function NotFound(): ReactElement {
  return <Redirect href={useStoredProfile() ? '/' : '/welcome'} />;
}
