import type { Timestamp } from '../../infra/database/tables';

declare module '../../infra/database/tables' {
  interface Tables {
    savedPlaces: { userId: string; placeId: string; savedAt: Timestamp };
    savedBuildings: { userId: string; buildingId: string; savedAt: Timestamp };
  }
}
