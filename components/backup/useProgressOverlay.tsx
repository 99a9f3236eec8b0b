import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { OverlayPortal } from '@/components/ui/Overlay';
import type { ProgressListener } from '@/lib/core/usecases/backup/progressReporter';

import { TaskProgress } from './TaskProgress';

interface ProgressOverlay {
  overlay: ReactNode;
  runWithProgress: <Result>(task: (onProgress: ProgressListener) => Promise<Result>) => Promise<Result>;
}

/** While a task runs, `overlay` covers the app, so that nothing is edited in the meantime. */
export function useProgressOverlay(title: string): ProgressOverlay {
  const [percentage, setPercentage] = useState<number | null>(null);
  return {
    overlay: percentage !== null && (
      <OverlayPortal>
        <TaskProgress title={title} percentage={percentage} />
      </OverlayPortal>
    ),
    async runWithProgress(task) {
      Keyboard.dismiss();
      setPercentage(0);
      try {
        return await task((fraction) => setPercentage(Math.floor(fraction * 100)));
      } finally {
        setPercentage(null);
      }
    },
  };
}
