import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { exportDoses } from '@/lib/core/usecases/backup/exportDoses';
import { exportReadings } from '@/lib/core/usecases/backup/exportReadings';
import { showMessage } from '@/lib/hooks/prompts';
import { showWriteFailure } from '@/lib/hooks/showWriteFailure';
import { useRuntime } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

import { useProgressOverlay } from './useProgressOverlay';

export function CsvExportSection(): ReactNode {
  const { context } = useRuntime();
  const { overlay, runWithProgress } = useProgressOverlay(translateText('csv.progress'));

  async function runExport(exportRecords: typeof exportDoses): Promise<void> {
    try {
      const result = await runWithProgress((onProgress) => exportRecords(context, onProgress));
      if (result === 'empty') await showMessage(translateText('csv.empty', { returnObjects: true }));
    } catch (error) {
      await showWriteFailure(error, translateText('csv.failed', { returnObjects: true }));
    }
  }

  return (
    <Section title={translateText('csv.title')} gap={SPACING.sm}>
      <AppText color="textSecondary">{translateText('csv.warning')}</AppText>
      <WrappingRow>
        <Button
          variant="secondary"
          label={translateText('csv.exportDoses')}
          onPress={() => runExport(exportDoses)}
        />
        <Button
          variant="secondary"
          label={translateText('csv.exportReadings')}
          onPress={() => runExport(exportReadings)}
        />
      </WrappingRow>
      {overlay}
    </Section>
  );
}
