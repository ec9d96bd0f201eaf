import type { Generated } from 'kysely';
import type { SoughtAddress } from '@rental/domain';
import type { Timestamp } from '../../infra/database/tables';

declare module '../../infra/database/tables' {
  interface Tables {
    savedPlaces: { userId: string; placeId: string; savedAt: Timestamp };
    savedBuildings: { userId: string; buildingId: string; savedAt: Timestamp };
    savedAddresses: SoughtAddress & { id: Generated<string>; userId: string; savedAt: Timestamp };
    savedAddressKeys: { key: string; savedId: string };
  }
}
