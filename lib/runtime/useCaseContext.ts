import { createDatabase } from '@/lib/core/db/database';
import { createTransactionRunner } from '@/lib/core/db/transaction';
import { createDisplayFormatter, type DisplayFormatter } from '@/lib/core/domain/text/displayFormatter';
import type { AppServices } from '@/lib/core/services/appServices';
import type { SqlConnection } from '@/lib/core/services/sqlConnection';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { translateText } from '@/lib/i18n';

export function createFormatter({ localeProvider }: AppServices): DisplayFormatter {
  return createDisplayFormatter(localeProvider.getLocaleSettings(), translateText);
}

export function createUseCaseContext(
  services: AppServices,
  connection: SqlConnection,
  onCommit?: () => void,
): UseCaseContext {
  return {
    database: createDatabase(connection),
    runTransaction: createTransactionRunner(connection, onCommit),
    services,
    translateText,
    formatter: createFormatter(services),
  };
}
