import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { VitalTypeForm } from '@/components/vitals/VitalTypeForm';
import { readVitalTypeEditor } from '@/lib/core/usecases/vitals/vitalTypes';
import { useRuntime } from '@/lib/hooks/useAppContext';

export default function EditVitalTypeScreen(): ReactNode {
  const { typeId } = useLocalSearchParams<{ typeId: string }>();
  const { context } = useRuntime();
  const editor = useMemo(() => readVitalTypeEditor(context, typeId), [context, typeId]);
  return editor ? <VitalTypeForm key={typeId} editor={editor} /> : <NotFoundScreen />;
}
