export interface StackedFeature {
  key: string;
  zIndex: number;
}

/** Mount ids by feature key, in ascending z-index order. A changed id remounts the feature. */
export type MountOrder = ReadonlyMap<string, number>;

/**
 * Orders `features` so that the change from `previous` only removes and appends: every feature
 * that stacks above a new one receives a new mount id.
 */
export function computeMountOrder(previous: MountOrder, features: StackedFeature[]): MountOrder {
  const firstNewId = Math.max(0, ...previous.values()) + 1;
  const getRank = ({ key }: StackedFeature): number => previous.get(key) ?? firstNewId;
  const sorted = [...features].sort((a, b) => a.zIndex - b.zIndex || getRank(a) - getRank(b));

  const order = new Map<string, number>();
  let nextId = firstNewId;
  for (const { key } of sorted) {
    const retainedId = nextId === firstNewId ? previous.get(key) : undefined;
    order.set(key, retainedId ?? nextId++);
  }
  return order;
}
