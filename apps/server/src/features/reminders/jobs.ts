import type { Dependencies } from '../../dependencies.ts';

export async function startReminderJobs(_dependencies: Dependencies): Promise<void> {}
