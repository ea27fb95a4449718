import { splitAtAntimeridian, type Bounds } from '@drone-pilot/domain/geometry/geometry';
import { and, between, gte, inArray, lte, or, sql, type SQL } from 'drizzle-orm';
import { range } from 'remeda';
import { records, recordTiles } from './airspace-schema';

function listTileIndexes(minDegrees: number, maxDegrees: number): number[] {
  return range(Math.floor(minDegrees), Math.floor(maxDegrees) + 1);
}

export function buildTileRows(
  recordId: number,
  { west, south, east, north }: Bounds,
): (typeof recordTiles.$inferInsert)[] {
  return listTileIndexes(south, north).flatMap((tileRow) =>
    listTileIndexes(west, east).map((tileColumn) => ({ tileRow, tileColumn, recordId })),
  );
}

/** Selects the records whose bounding box intersects `bounds`. It reads only the tiles there. */
export function buildIntersectionCondition(bounds: Bounds): SQL | undefined {
  const boxes = splitAtAntimeridian(bounds);
  const tileConditions = boxes.map(({ west, south, east, north }) =>
    and(
      inArray(recordTiles.tileRow, listTileIndexes(south, north)),
      between(recordTiles.tileColumn, Math.floor(west), Math.floor(east)),
    ),
  );
  const boxConditions = boxes.map(({ west, south, east, north }) =>
    and(
      lte(records.west, east),
      gte(records.east, west),
      lte(records.south, north),
      gte(records.north, south),
    ),
  );
  return and(
    sql`${records.id} in (select ${recordTiles.recordId} from ${recordTiles} where ${or(...tileConditions)})`,
    or(...boxConditions),
  );
}
