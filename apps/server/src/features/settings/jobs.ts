import type { Dependencies } from '../../dependencies.ts';

export async function startSettingsJobs(_dependencies: Dependencies): Promise<void> {}
