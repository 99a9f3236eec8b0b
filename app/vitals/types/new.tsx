import { type ReactNode, useState } from 'react';

import { VitalTypeForm } from '@/components/vitals/VitalTypeForm';
import { createVitalTypeEditor } from '@/lib/core/usecases/vitals/vitalTypes';
import { useRuntime } from '@/lib/hooks/useAppContext';

export default function NewVitalTypeScreen(): ReactNode {
  const { context } = useRuntime();
  const [editor] = useState(() => createVitalTypeEditor(context));
  return <VitalTypeForm editor={editor} />;
}
