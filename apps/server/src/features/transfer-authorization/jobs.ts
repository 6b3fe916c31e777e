import type { Dependencies } from '../../dependencies.ts';

export async function startTransferAuthorizationJobs(_dependencies: Dependencies): Promise<void> {}
