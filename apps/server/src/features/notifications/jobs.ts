import type { Dependencies } from '../../dependencies.ts';

export async function startNotificationJobs(_dependencies: Dependencies): Promise<void> {}
