import type { Interval } from '@dayline/core';

interface LaneAssignment<Item> {
  item: Item;
  laneIndex: number;
  /** The number of lanes in the item's cluster of overlaps. */
  laneCount: number;
}

/** Puts overlapping `items`, sorted by start, side by side: each in the first lane that is free. */
export function assignLanes<Item extends Interval>(
  items: Item[],
): LaneAssignment<Item>[] {
  return listClusters(items).flatMap((cluster) => {
    const laneEnds: number[] = [];
    const assignments = cluster.map((item) => {
      const freeIndex = laneEnds.findIndex((endMs) => endMs <= item.startMs);
      const laneIndex = freeIndex === -1 ? laneEnds.length : freeIndex;
      laneEnds[laneIndex] = item.endMs;
      return { item, laneIndex };
    });
    return assignments.map((assignment) => ({
      ...assignment,
      laneCount: laneEnds.length,
    }));
  });
}

/** Splits `items` wherever one starts after all earlier ones have ended. */
function listClusters<Item extends Interval>(items: Item[]): Item[][] {
  const clusters: Item[][] = [];
  let latestEndMs = -Infinity;
  for (const item of items) {
    if (item.startMs >= latestEndMs) clusters.push([]);
    clusters.at(-1)?.push(item);
    latestEndMs = Math.max(latestEndMs, item.endMs);
  }
  return clusters;
}
