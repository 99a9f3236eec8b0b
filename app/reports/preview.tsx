import { Redirect } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { useReportStore } from '@/components/reports/useReportStore';
import { Button } from '@/components/ui/Button';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { buildReport } from '@/lib/core/usecases/reports/buildReport';
import { showMessage } from '@/lib/hooks/prompts';
import { usePlatformViews, useRuntime } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';

function showShareFailure(): void {
  void showMessage({
    title: translateText('report.preview.failedTitle'),
    message: translateText('report.preview.failedMessage'),
  });
}

export default function ReportPreviewScreen(): ReactNode {
  const { context } = useRuntime();
  const { DocumentPreview } = usePlatformViews();
  const { options } = useReportStore();
  // Built once, so the shared PDF is the document that was previewed.
  const document = useMemo(() => options && buildReport(context, options), [context, options]);
  if (!document) return <Redirect href="/reports" />;

  return (
    <ScreenContainer
      title={translateText('report.preview.title')}
      isScrollable={false}
      footer={
        <Button
          icon="share-outline"
          label={translateText('report.preview.share')}
          showsProgress
          onPress={() => context.services.pdfPrinter.sharePdf(document).catch(showShareFailure)}
        />
      }
    >
      <DocumentPreview document={document} accessibilityLabel={translateText('report.preview.label')} />
    </ScreenContainer>
  );
}
