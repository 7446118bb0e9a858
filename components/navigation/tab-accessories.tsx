import { TimerBar } from '@/components/time/timer-bar';

/** Slim bars above the staff's tabs. Each renders nothing while it has nothing to show. */
export function TabAccessories() {
  return (
    <>
      <TimerBar />
    </>
  );
}
