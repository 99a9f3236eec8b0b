import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CsvExportSection } from '@/components/backup/CsvExportSection';
import { DeleteAllDataRow } from '@/components/backup/DeleteAllDataRow';
import { Button } from '@/components/ui/Button';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { StepHeading } from '@/components/ui/StepHeading';
import { describeLastBackup } from '@/lib/core/usecases/backup/describeLastBackup';
import { readAccessLevel } from '@/lib/core/usecases/subscription/readAccessLevel';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

/** Reachable without a subscription. */
export default function ExportScreen(): ReactNode {
  const hasFullAccess = useReadModel(readAccessLevel) === 'full';
  return (
    <ScreenContainer title={translateText('backup.overview.title')}>
      <StepHeading title={useReadModel(describeLastBackup)} message={translateText('backup.overview.risk')} />
      <View style={{ gap: SPACING.sm, paddingBottom: SPACING.md }}>
        <Button
          label={translateText('backup.overview.backUp')}
          onPress={() => router.navigate('/settings/backup')}
        />
        {hasFullAccess && (
          <Button
            variant="secondary"
            label={translateText('restore.title')}
            onPress={() => router.navigate('/settings/restore')}
          />
        )}
      </View>
      <CsvExportSection />
      {/* Settings, which has this row, needs a subscription. */}
      {!hasFullAccess && <DeleteAllDataRow />}
    </ScreenContainer>
  );
}
