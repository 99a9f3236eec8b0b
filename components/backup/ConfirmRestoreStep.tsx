import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { StepHeading } from '@/components/ui/StepHeading';
import type { Database } from '@/lib/core/db/database';
import { toWallTime } from '@/lib/core/domain/time/wallTime';
import type { Backup } from '@/lib/core/usecases/backup/openBackup';
import {
  RECORD_KINDS,
  type RecordCounts,
  type RestorePreview,
} from '@/lib/core/usecases/backup/previewRestore';
import { stageRestore } from '@/lib/core/usecases/backup/stageRestore';
import { useServices } from '@/lib/hooks/useAppContext';
import { useRestartRuntime } from '@/lib/hooks/useRestartRuntime';
import { translateText } from '@/lib/i18n';
import { createFormatter } from '@/lib/runtime/useCaseContext';

import { showRestoreFailure } from './showRestoreFailure';
import { showRestoreResult } from './showRestoreResult';
import { useProgressOverlay } from './useProgressOverlay';

export interface OpenedBackup {
  backup: Backup;
  preview: RestorePreview;
}

function formatCount(kind: keyof RecordCounts | 'photo', count: number): string {
  return translateText(`restore.counts.${kind}`, { count });
}

function LostRecordsNotice({ lostCounts }: Pick<RestorePreview, 'lostCounts'>): ReactNode {
  const text = translateText('restore.preview', { returnObjects: true });
  if (!lostCounts) return <Banner title={text.unreadableTitle} message={text.unreadableMessage} />;

  const lines = RECORD_KINDS.filter((kind) => lostCounts[kind] > 0).map((kind) =>
    formatCount(kind, lostCounts[kind]),
  );
  return lines.length === 0 ? (
    <Banner variant="success" title={text.nothingLost} />
  ) : (
    <Banner title={text.lostTitle} message={text.lostMessage}>
      {lines.map((line) => (
        <AppText key={line} weight="semiBold">
          {line}
        </AppText>
      ))}
    </Banner>
  );
}

export function ConfirmRestoreStep({
  database,
  backup,
  preview,
}: OpenedBackup & { database: Database | null }): ReactNode {
  const services = useServices();
  const restartRuntime = useRestartRuntime();
  const { overlay, runWithProgress } = useProgressOverlay(translateText('restore.preview.progress'));
  // The recovery screen has no runtime, and so no `useFormatter`.
  const formatter = createFormatter(services);
  const { localDate, localTime } = toWallTime(backup.createdAt, services.clock.getTimeZone());

  async function restoreBackup(): Promise<void> {
    try {
      const doseCounts = await runWithProgress(async (onProgress) => {
        const stagedRestore = await stageRestore({ database, services, translateText }, backup, onProgress);
        await restartRuntime(stagedRestore.commitRestore);
        return stagedRestore.doseCounts;
      });
      await showRestoreResult(doseCounts, preview.lockEnabled);
    } catch (error) {
      await showRestoreFailure(error);
    }
  }

  return (
    <>
      <StepHeading
        title={translateText('restore.preview.title', {
          date: formatter.formatDate(localDate, 'withYear'),
          time: formatter.formatTime(localTime),
        })}
        message={translateText('restore.preview.contents', {
          medicines: formatCount('medicine', preview.backupCounts.medicine),
          doses: formatCount('dose', preview.backupCounts.dose),
          readings: formatCount('reading', preview.backupCounts.reading),
          photos: formatCount('photo', backup.photos.length),
        })}
      />
      <LostRecordsNotice lostCounts={preview.lostCounts} />
      <AppText>{translateText('restore.preview.replaces')}</AppText>
      <Button label={translateText('restore.preview.action')} onPress={restoreBackup} />
      {overlay}
    </>
  );
}
