import type { DataSource } from '@drone-pilot/domain/api/data-source';
import type { Position } from '@drone-pilot/domain/values/position';

export interface AddressMatch {
  /** Such as "1600 PENNSYLVANIA AVE NW, WASHINGTON, DC, 20502". */
  address: string;
  /** Interpolated along the street. */
  position: Position;
}

export interface Geocoder {
  dataSource: DataSource;
  findAddresses: (address: string) => Promise<AddressMatch[]>;
}
