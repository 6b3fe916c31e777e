import type { Dependencies } from '../../dependencies.ts';

export async function startRecurringInvoiceJobs(_dependencies: Dependencies): Promise<void> {}
