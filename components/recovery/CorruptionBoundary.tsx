import { Component, type ReactNode } from 'react';

import { getStorageErrorCode } from '@/lib/core/db/storageError';

import { RecoveryScreen } from './RecoveryScreen';

interface BoundaryState {
  error: unknown;
}

/** SQLCipher detects a damaged page only when it is read, which can be on any screen. Other errors pass through. */
export class CorruptionBoundary extends Component<{ children: ReactNode }, BoundaryState> {
  override state: BoundaryState = { error: null };

  static getDerivedStateFromError(error: unknown): BoundaryState {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (error === null) return this.props.children;
    if (getStorageErrorCode(error) !== 'corruptFile') throw error;
    return <RecoveryScreen errorCode="corruptFile" />;
  }
}
