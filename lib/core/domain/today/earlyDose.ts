import { type Dose, isLogged } from '@/lib/core/domain/doses/dose';
import { HOUR_MS } from '@/lib/core/domain/time/durations';

const EARLY_THRESHOLD_MS = 2 * HOUR_MS;
const RECENT_LOG_WINDOW_MS = 12 * HOUR_MS;

export function isEarly({ scheduledAt }: Dose, now: number): boolean {
  return scheduledAt - now > EARLY_THRESHOLD_MS;
}

/** Returns when the latest of `doses` was taken or skipped, if that was in the 12 hours up to `now`. */
export function findRecentLogInstant(doses: Dose[], now: number): number | null {
  const instants = doses
    .flatMap(({ state, takenAt, actedAt }) => (isLogged(state) ? (takenAt ?? actedAt ?? []) : []))
    .filter((instant) => instant <= now && now - instant <= RECENT_LOG_WINDOW_MS);
  return instants.length > 0 ? Math.max(...instants) : null;
}
