import type { Dependencies } from '../../dependencies.ts';
import { emailSecurityNotice, emailSecurityNoticeJob } from './email-security-notice.ts';

export async function startTransferAuthorizationJobs(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.startWorker(emailSecurityNoticeJob, ({ profileId, noticeType }) =>
    emailSecurityNotice(dependencies, profileId, noticeType),
  );
}
