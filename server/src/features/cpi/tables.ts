import type { CpiMonth } from '@rental/domain';

declare module '../../infra/database/tables' {
  interface Tables {
    cpiMonths: CpiMonth;
  }
}
