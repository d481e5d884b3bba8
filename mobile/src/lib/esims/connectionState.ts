import { create } from 'zustand';

type ConnectionState = {
  /** By eSIM id. True also for a connection that hangs while the phone reports being online. */
  isDisconnected: Record<string, boolean>;
  /** An increase restarts the subscriptions. */
  restartCount: number;
};

export const useConnectionState = create<ConnectionState>(() => ({
  isDisconnected: {},
  restartCount: 0,
}));

export function setDisconnected(esimId: string, isDisconnected: boolean): void {
  useConnectionState.setState((state) => ({
    isDisconnected: { ...state.isDisconnected, [esimId]: isDisconnected },
  }));
}

/** A new subscription always delivers a value once the server answers, which ends the offline state. */
export function reportFailedConnection(esimId: string): void {
  setDisconnected(esimId, true);
  useConnectionState.setState((state) => ({ restartCount: state.restartCount + 1 }));
}
