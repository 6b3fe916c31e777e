import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';

export function registerReceiptRoutes(_server: Server, _dependencies: Dependencies): void {}
