import AsyncStorage from '@react-native-async-storage/async-storage';

import { getServices } from '@/services/registry';
import { getUserDirectory, getUserKey } from '@/services/user-data';
import type { FileLocation } from '@/types/services';

/**
 * One user's AsyncStorage keys and files. Every write fails after `close()`, so work that outlives
 * a sign-out or an account deletion changes nothing.
 */
export class UserStorage {
  private isClosed = false;
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(private readonly userId: string) {}

  get isOpen(): boolean {
    return !this.isClosed;
  }

  close(): void {
    this.isClosed = true;
  }

  /** Runs `task` after every earlier task has settled. A task must not await a later one. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = Promise.allSettled([result]);
    return result;
  }

  getItem(key: string): Promise<string | null> {
    return AsyncStorage.getItem(this.getFullKey(key));
  }

  async setItems(items: [key: string, value: string][]): Promise<void> {
    this.assertOpen();
    await AsyncStorage.multiSet(items.map(([key, value]) => [this.getFullKey(key), value]));
  }

  async removeItems(keys: string[]): Promise<void> {
    this.assertOpen();
    await AsyncStorage.multiRemove(keys.map((key) => this.getFullKey(key)));
  }

  readFile(path: string): Promise<string | null> {
    return getServices().files.readText(this.getLocation(path));
  }

  async writeFile(path: string, text: string): Promise<void> {
    this.assertOpen();
    await getServices().files.write(this.getLocation(path), text);
  }

  async removeFile(path: string): Promise<void> {
    this.assertOpen();
    await getServices().files.remove(this.getLocation(path));
  }

  private assertOpen(): void {
    if (this.isClosed) throw new Error(`storage of userId=${this.userId} is closed`);
  }

  private getFullKey(key: string): string {
    return getUserKey(this.userId, 'parcels', key);
  }

  private getLocation(path: string): FileLocation {
    return { root: 'documents', path: `${getUserDirectory(this.userId)}/${path}` };
  }
}
