import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { ReadingForm } from '@/components/vitals/ReadingForm';
import { createReadingEditor } from '@/lib/core/usecases/vitals/readings';
import { useRuntime } from '@/lib/hooks/useAppContext';

export default function NewReadingScreen(): ReactNode {
  const { typeId } = useLocalSearchParams<{ typeId?: string }>();
  const { context } = useRuntime();
  const editor = useMemo(() => createReadingEditor(context, typeId), [context, typeId]);
  return editor ? <ReadingForm key={typeId} editor={editor} /> : <NotFoundScreen />;
}
