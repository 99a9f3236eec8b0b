import type { UseCaseContext } from '@/lib/core/usecases/context';
import { refreshMonthSummaries } from '@/lib/core/usecases/progress/monthSummaries';

/** Runs at launch and on each revision, before the screens read again. */
export function tryRefreshMonthSummaries(context: UseCaseContext): void {
  try {
    refreshMonthSummaries(context);
  } catch {
    // The user's write has committed and must not be reported as failed. Reads recount what is not
    // summarized, and the next revision tries again.
  }
}
