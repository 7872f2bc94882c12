/** Lets pending input and rendering run between two steps of a long task. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`No result within timeoutMs ${timeoutMs}`);
  }
}

/** Rejects with a `TimeoutError` after `timeoutMs`, and aborts the signal that `task` received. */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      // Rejecting first wins the race against whatever the abort makes of `task`.
      reject(new TimeoutError(timeoutMs));
      controller.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([timeout, task(controller.signal)]);
  } finally {
    clearTimeout(timer);
  }
}
