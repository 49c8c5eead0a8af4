import { AppState } from 'react-native';

import type { Connectivity } from './device/connectivity';
import { Observable } from './Observable';

/** Tracks the network and whether the app is in the foreground. */
export class DeviceMonitor {
  readonly isOnline = new Observable(true);
  readonly isWifi = new Observable(false);
  /** iOS's `inactive` state, such as under a permission prompt, counts as the foreground. */
  readonly isForeground = new Observable(AppState.currentState !== 'background');

  private isReportedOnline = true;
  private readonly unsubscribers: (() => void)[];

  constructor(connectivity: Connectivity) {
    const appStateSubscription = AppState.addEventListener('change', (state) =>
      this.isForeground.setValue(state !== 'background'),
    );
    const unsubscribeFromNetwork = connectivity.subscribe(({ isOnline, isWifi }) => {
      this.isReportedOnline = isOnline;
      this.isWifi.setValue(isWifi);
      this.isOnline.setValue(isOnline);
    });
    this.unsubscribers = [() => appStateSubscription.remove(), unsubscribeFromNetwork];
  }

  /** A response from the API proves a connection, whatever the phone reports. */
  recordResponse(): void {
    this.isOnline.setValue(true);
  }

  recordConnectionFailure(): void {
    this.isOnline.setValue(this.isReportedOnline);
  }

  close(): void {
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
  }
}
