import type { Unsubscribe } from '@/lib/core/domain/eventEmitter';

/** Reports the phone's network link and sends no request. A link does not prove that the internet is reachable. */
export interface NetworkStatus {
  isConnected: () => Promise<boolean>;
  subscribe: (onChange: () => void) => Unsubscribe;
}
