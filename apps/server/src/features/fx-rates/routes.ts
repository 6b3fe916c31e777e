import { fxRateEndpoints } from '@invoicing/contract/fx-rates';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { listRateTables } from './queries.ts';

export function registerFxRateRoutes(server: Server, { database }: Dependencies): void {
  server.route({ ...fxRateEndpoints.listRateTables, handler: ({ query }) => listRateTables(database, query) });
}
