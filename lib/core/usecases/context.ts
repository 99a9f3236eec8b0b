import type { Database } from '@/lib/core/db/database';
import type { RunTransaction } from '@/lib/core/db/transaction';
import type { DisplayFormatter } from '@/lib/core/domain/text/displayFormatter';
import type { TranslateText } from '@/lib/core/domain/text/translateText';
import type { AppServices } from '@/lib/core/services/appServices';

/** The first parameter of every use case and read model. */
export interface UseCaseContext {
  database: Database;
  /** Every write goes through it: its commit is what refreshes screens, reminders and widgets. */
  runTransaction: RunTransaction;
  services: AppServices;
  translateText: TranslateText;
  formatter: DisplayFormatter;
}

export type UseCase<Arguments extends unknown[], Result> = (
  context: UseCaseContext,
  ...useCaseArguments: Arguments
) => Result;
