import type { ApiClient } from '@dayline/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { PushService } from './dependencies';

const CHOICE_KEY = 'push-choice';

/** `blocked` means that the user turned push on and the system does not permit it. */
export type PushStatus = 'undecided' | 'on' | 'off' | 'blocked';

/**
 * Keeps the server's device of this session in step with the user's choice. The
 * phone stores that choice, because the server also deletes a token that expired.
 */
export class PushRegistration {
  private readonly api: ApiClient;
  private readonly push: PushService;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(api: ApiClient, push: PushService) {
    this.api = api;
    this.push = push;
  }

  /** Needs no network. */
  async readStatus(): Promise<PushStatus> {
    const choice = await AsyncStorage.getItem(CHOICE_KEY);
    if (choice === null) return 'undecided';
    if (choice === 'off') return 'off';
    return (await this.push.hasPermission()) ? 'on' : 'blocked';
  }

  /** Asks for the permission if `isOn`. A failure leaves the previous choice. */
  saveChoice(isOn: boolean): Promise<void> {
    return this.enqueueOperation(async () => {
      await this.saveToken(isOn ? await this.push.register() : null);
      await AsyncStorage.setItem(CHOICE_KEY, isOn ? 'on' : 'off');
    });
  }

  /** Like `saveChoice(false)` for a user who never turned push on, and needs no network. */
  declineOffer(): Promise<void> {
    return this.enqueueOperation(() => AsyncStorage.setItem(CHOICE_KEY, 'off'));
  }

  /** Repairs the server's device after a new token or a lost response. Never asks for the permission. */
  syncDevice(): Promise<void> {
    return this.enqueueOperation(async () => {
      const status = await this.readStatus();
      // The token stays, so that pushes resume as soon as the system permits them.
      if (status === 'blocked') return;
      await this.saveToken(status === 'on' ? await this.push.register() : null);
    });
  }

  /** For a phone with no session. The server still has its token if the sign-out request failed. */
  resetDevice(): Promise<void> {
    return this.enqueueOperation(async () => {
      await Promise.allSettled([AsyncStorage.removeItem(CHOICE_KEY)]);
      void Promise.allSettled([this.push.unregister()]);
    });
  }

  private async saveToken(token: string | null): Promise<void> {
    const [device] = (await this.api.listDevices()).items;
    if (token === (device?.token ?? null)) return;
    if (token === null) return this.api.deleteDevice();
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    return this.api.registerDevice({ token, platform });
  }

  /** Operations run in turn, so that a sync in flight cannot undo a later choice. */
  private enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = Promise.allSettled([result]);
    return result;
  }
}
