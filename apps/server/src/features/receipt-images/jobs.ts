import type { Dependencies } from '../../dependencies.ts';

export async function startReceiptImageJobs(_dependencies: Dependencies): Promise<void> {}
