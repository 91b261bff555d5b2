/** A device call that failed, with a message for the user and the system's own words as `detail`. */
export class Failure extends Error {
  readonly detail: string;

  constructor(message: string, cause: unknown) {
    super(message);
    this.detail = cause instanceof Error ? cause.message : String(cause);
  }
}

export async function explained<Value>(call: Promise<Value>, message: string): Promise<Value> {
  try {
    return await call;
  } catch (cause) {
    throw new Failure(message, cause);
  }
}

/** The call's result, or null if it takes longer. */
export function within<Value>(milliseconds: number, call: Promise<Value>): Promise<Value | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), milliseconds);
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** For a call whose failure costs the user nothing, such as a haptic tick. */
export function unheeded(call: Promise<unknown>): void {
  call.catch(() => undefined);
}
