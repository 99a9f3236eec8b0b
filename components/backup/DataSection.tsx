import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { LinkRow } from '@/components/ui/LinkRow';
import { Section } from '@/components/ui/Section';
import { describeLastBackup } from '@/lib/core/usecases/backup/describeLastBackup';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

import { DeleteAllDataRow } from './DeleteAllDataRow';

export function DataSection(): ReactNode {
  return (
    <Section title={translateText('storage.sectionTitle')}>
      <AppText variant="caption" color="textSecondary" style={{ paddingTop: SPACING.xs }}>
        {translateText('backup.overview.risk')}
      </AppText>
      <LinkRow
        href="/settings/export"
        title={translateText('backup.overview.title')}
        subtitle={useReadModel(describeLastBackup)}
      />
      <DeleteAllDataRow />
    </Section>
  );
}
