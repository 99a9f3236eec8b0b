import { z } from 'zod';

import { DOSE_ACTION_TYPES, type QueuedDoseAction } from '@/lib/core/domain/doses/doseAction';
import type { DoseActionQueue } from '@/lib/core/services/doseActionQueue';
import type { DoseAlarmsModule } from '@/modules/dose-alarms';

const queuedDoseActionSchema = z.object({
  id: z.string(),
  actionType: z.enum(DOSE_ACTION_TYPES),
  doseIds: z.array(z.string()),
  actedAt: z.number().transform(Math.floor),
  source: z.enum(['alarm', 'widget']),
});

/** Returns null for a damaged entry, which must not block the actions after it. */
function parseAction(actionJson: string): QueuedDoseAction | null {
  try {
    return queuedDoseActionSchema.parse(JSON.parse(actionJson));
  } catch {
    return null;
  }
}

export function createDeviceDoseActionQueue(doseAlarms: DoseAlarmsModule): DoseActionQueue {
  return {
    async listActions() {
      return (await doseAlarms.listQueuedActions())
        .flatMap((actionJson) => parseAction(actionJson) ?? [])
        .sort((first, second) => first.actedAt - second.actedAt);
    },
    acknowledgeActions: (actionIds) => doseAlarms.acknowledgeActions(actionIds),
    subscribe(onActionQueued) {
      const subscription = doseAlarms.addListener('onActionQueued', onActionQueued);
      return () => subscription.remove();
    },
  };
}
