import { createContext } from 'react';

import type { AppServices } from '@/lib/core/services/appServices';

import type { PlatformViews } from './platformViews';
import type { Runtime } from './startRuntime';

export const ServicesContext = createContext<AppServices | null>(null);
export const PlatformViewsContext = createContext<PlatformViews | null>(null);
export const RuntimeContext = createContext<Runtime | null>(null);
