import { useState } from 'react';

import { type AccessLevel, readAccessLevel } from '@/lib/core/usecases/subscription/readAccessLevel';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { useUnsavedChangesStore } from '@/lib/hooks/useUnsavedChanges';

/** A new level removes screens without confirmation, so it applies only once no form has unsaved changes. */
export function useAccessLevel(): AccessLevel {
  const storedLevel = useReadModel(readAccessLevel);
  const [appliedLevel, setAppliedLevel] = useState(storedLevel);
  const shouldApply = useUnsavedChangesStore(
    ({ dirtyFormCount }) => storedLevel !== appliedLevel && dirtyFormCount === 0,
  );
  if (shouldApply) setAppliedLevel(storedLevel);
  return appliedLevel;
}
