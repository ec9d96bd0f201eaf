import type { Generated, GeneratedAlways } from 'kysely';
import type { BuildingDescription } from '@rental/domain';

declare module '../../infra/database/tables' {
  interface Tables {
    buildings: BuildingDescription & {
      id: string;
      matchedEstateId: string | null;
      estateId: string | null;
      givenName: string | null;
      mergedInto: string | null;
      joinedVia: Generated<string[]>;
      title: GeneratedAlways<string>;
    };
    placeBuildings: { placeId: string; matchedId: string; movedTo: string | null; keys: string[] };
  }
}
