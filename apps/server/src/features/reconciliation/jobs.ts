import type { Dependencies } from '../../dependencies.ts';

export async function startReconciliationJobs(_dependencies: Dependencies): Promise<void> {}
