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

export function withTimeout<Value>(call: Promise<Value>, milliseconds: number): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The phone did not answer in time.')), milliseconds);
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** For a call whose failure costs the user nothing, such as a haptic tick. */
export function unheeded(call: Promise<unknown>): void {
  call.catch(() => undefined);
}
