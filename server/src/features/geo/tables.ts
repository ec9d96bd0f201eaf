import type { District, NameKind, Point } from '@rental/domain';

export interface GazetteerEntry extends District, Point {
  term: string;
  whole: boolean;
  kind: NameKind;
  door: string;
  name: string;
}

declare module '../../infra/database/tables' {
  interface Tables {
    gazetteer: GazetteerEntry;
  }
}
