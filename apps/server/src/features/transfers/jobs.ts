import type { Dependencies } from '../../dependencies.ts';

export async function startTransferJobs(_dependencies: Dependencies): Promise<void> {}
