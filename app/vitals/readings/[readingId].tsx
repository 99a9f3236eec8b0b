import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { ReadingForm } from '@/components/vitals/ReadingForm';
import { readReadingEditor } from '@/lib/core/usecases/vitals/readings';
import { useRuntime } from '@/lib/hooks/useAppContext';

export default function EditReadingScreen(): ReactNode {
  const { readingId } = useLocalSearchParams<{ readingId: string }>();
  const { context } = useRuntime();
  const editor = useMemo(() => readReadingEditor(context, readingId), [context, readingId]);
  return editor ? <ReadingForm key={readingId} editor={editor} /> : <NotFoundScreen />;
}
