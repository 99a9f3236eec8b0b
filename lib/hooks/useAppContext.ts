import { type Context, use } from 'react';

import type { DisplayFormatter } from '@/lib/core/domain/text/displayFormatter';
import type { AppServices } from '@/lib/core/services/appServices';
import { PlatformViewsContext, RuntimeContext, ServicesContext } from '@/lib/runtime/contexts';
import type { PlatformViews } from '@/lib/runtime/platformViews';
import type { Runtime } from '@/lib/runtime/startRuntime';

export function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`${contextName} has no provider above this component`);
  return value;
}

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function usePlatformViews(): PlatformViews {
  return useRequiredContext(PlatformViewsContext, 'PlatformViewsContext');
}

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

export function useFormatter(): DisplayFormatter {
  return useRuntime().context.formatter;
}
