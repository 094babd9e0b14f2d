import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Bar } from '@/components/Bar';
import { useCoachHealth } from '@/queries/coach';

/** Shows while the server fetches its model, and goes when the coach is ready. */
export function CoachStatus(): ReactElement | null {
  const health = useCoachHealth();
  if (health?.state !== 'preparing') return null;
  const percent = health.progress === undefined ? null : Math.floor(health.progress);
  return (
    <Banner
      icon="time-outline"
      title={`The coach is getting ready${percent === null ? '' : `: ${percent}%`}`}
      message="This takes a few minutes."
    >
      {percent !== null && <Bar label="Coach setup" value={percent} max={100} tone="purple" />}
    </Banner>
  );
}
