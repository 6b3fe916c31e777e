import { ApiError } from './api-error';

/** Performs one HTTP exchange. A file transfer calls `restartTimeout` on progress, so only a stalled one times out. */
export type Sender<Result> = (signal: AbortSignal, restartTimeout: () => void) => Promise<Result>;

/** Rejects with an ApiError when no response arrives, unless the caller aborted `callerSignal`. */
export async function sendWithTimeout<Result>(
  send: Sender<Result>,
  timeoutMs: number,
  callerSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function abortRequest(): void {
    controller.abort();
  }

  function restartTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, timeoutMs);
  }

  restartTimeout();
  callerSignal?.addEventListener('abort', abortRequest);
  try {
    return await send(controller.signal, restartTimeout);
  } catch (error) {
    if (callerSignal?.aborted) {
      throw error;
    }
    throw controller.signal.aborted
      ? new ApiError({ kind: 'timeout' }, `No response within timeoutMs ${timeoutMs}`)
      : new ApiError({ kind: 'network' }, `No response: ${String(error)}`);
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', abortRequest);
  }
}
