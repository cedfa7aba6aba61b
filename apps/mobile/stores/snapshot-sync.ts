import { getErrorCode } from '@/services/api.client';
import { fetchParcel, fetchRisk, fetchSurroundings } from '@/services/parcel-refresh.service';
import type { ParcelRepository } from '@/services/storage/parcel-repository';
import type { Surroundings } from '@/types/api';
import type { Snapshot } from '@/types/snapshot';
import {
  computeFingerprint,
  createSnapshot,
  detectChanges,
  mergeSnapshots,
} from '@/utils/snapshot';

import { useConnectionStore } from './connection.store';
import { getOpenParcel, type OpenParcel, updateOpenParcel } from './snapshots.store';
import { runWrite } from './storage.store';

const FRESH_LOOKUP_MS = 60_000;
const SURROUNDINGS_MAX_AGE_MS = 24 * 60 * 60 * 1000;

/**
 * Keeps one open parcel in step with the device's copy and with the server. It is bound to one
 * user's repository, so a response that arrives after a sign-out changes nothing. No method rejects.
 */
export class SnapshotSync {
  constructor(
    private readonly repository: ParcelRepository,
    private readonly parcelId: string,
  ) {}

  /** Shows the stored snapshot, then refreshes it unless a lookup has just returned it. */
  async open(): Promise<void> {
    if (Date.now() - this.state.lookedUpAtMs < FRESH_LOOKUP_MS) return this.syncSurroundings();

    const { isOffline } = useConnectionStore.getState();
    this.update({ isRefreshing: true, errorCode: isOffline ? 'network' : null });
    const stored = await this.readSnapshot();
    if (!this.state.snapshot) this.update(stored);
    await this.showStoredSurroundings();
    await this.refresh();
  }

  /** Shows `snapshot` synchronously, then compares it with the stored one and replaces that. */
  async recordLookup(snapshot: Snapshot, lookedUpAt: string | null): Promise<void> {
    this.show(snapshot);
    this.update({ lookedUpAtMs: Date.now(), errorCode: null });
    const stored = await this.readSnapshot();
    await this.replace(stored.snapshot, snapshot, lookedUpAt);
  }

  async refresh(): Promise<void> {
    this.update({ isRefreshing: true });
    try {
      const { parcel, risk, otherMatches } = await fetchParcel(this.parcelId);
      const previous = this.state.snapshot ?? (await this.readSnapshot()).snapshot;
      const next = parcel
        ? createSnapshot({ parcel, risk }, otherMatches)
        : previous && { ...previous, isGone: true };
      if (next) await this.replace(previous, next, null);
      else await runWrite(() => this.repository.markAsGone(this.parcelId), this.repository);
      this.update({ isRefreshing: false, errorCode: next ? null : 'not_found' });
    } catch (error) {
      this.update({ isRefreshing: false, errorCode: getErrorCode(error) });
      return;
    }
    await this.syncSurroundings();
  }

  /** Returns whether the server computed a risk. */
  async retryRisk(): Promise<boolean> {
    this.update({ isRetryingRisk: true });
    const risk = await fetchRisk(this.parcelId).catch(() => null);
    const { snapshot } = this.state;
    if (risk && snapshot) {
      await this.replace(snapshot, { ...snapshot, risk }, null);
      void this.syncSurroundings();
    }
    this.update({ isRetryingRisk: false });
    return risk !== null;
  }

  private get state(): OpenParcel {
    return getOpenParcel(this.parcelId);
  }

  private update(update: Partial<OpenParcel>): void {
    if (this.repository.isOpen) updateOpenParcel(this.parcelId, update);
  }

  private async readSnapshot(): Promise<Pick<OpenParcel, 'snapshot' | 'isUnreadable'>> {
    const result = await this.repository.readSnapshot(this.parcelId).catch(() => null);
    const isUnreadable = result === null || result.status === 'unreadable';
    return { snapshot: result?.snapshot ?? null, isUnreadable };
  }

  /** True when the surroundings of `snapshot` are also those of the snapshot on screen. */
  private matchesShownSnapshot(snapshot: Snapshot): boolean {
    const shown = this.state.snapshot;
    if (shown === null) return false;
    return shown === snapshot || computeFingerprint(shown) === computeFingerprint(snapshot);
  }

  private show(snapshot: Snapshot): void {
    const surroundings = this.matchesShownSnapshot(snapshot) ? this.state.surroundings : null;
    this.update({ snapshot, surroundings, isUnreadable: false });
  }

  private async replace(
    previous: Snapshot | null,
    next: Snapshot,
    lookedUpAt: string | null,
  ): Promise<void> {
    const snapshot = mergeSnapshots(previous, next);
    const changes = previous ? detectChanges(previous, snapshot) : [];
    this.show(snapshot);
    this.update({ changes: [...new Set([...this.state.changes, ...changes])] });
    await runWrite(() => this.repository.writeSnapshot(snapshot, lookedUpAt), this.repository);
  }

  private showSurroundings(snapshot: Snapshot, surroundings: Surroundings | null): void {
    if (surroundings && this.matchesShownSnapshot(snapshot)) this.update({ surroundings });
  }

  private async showStoredSurroundings(): Promise<void> {
    const { snapshot, surroundings } = this.state;
    if (!snapshot || surroundings) return;
    const stored = await this.repository.readSurroundings(snapshot).catch(() => null);
    this.showSurroundings(snapshot, stored);
  }

  /** Surroundings are optional: after a failed download, the next refresh tries again. */
  private async syncSurroundings(): Promise<void> {
    await this.showStoredSurroundings();
    const { snapshot, surroundings } = this.state;
    const isCurrent =
      surroundings && Date.now() - Date.parse(surroundings.fetchedAt) < SURROUNDINGS_MAX_AGE_MS;
    if (!this.repository.isOpen || !snapshot || snapshot.isGone || isCurrent) return;

    const downloaded = await fetchSurroundings(this.parcelId).catch(() => null);
    if (!downloaded) return;
    this.showSurroundings(snapshot, downloaded);
    await runWrite(() => this.repository.writeSurroundings(snapshot, downloaded), this.repository);
  }
}
