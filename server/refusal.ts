/** An answer that is not a success, with words that are safe to send. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

/** Logs only the kind of a failure, since a database's message can quote a user's text. */
export function logFailure(during: string, error: unknown): void {
  const { name, code } = Object(error) as { name?: string; code?: string };
  console.error(`${during} failed: ${code ?? name ?? 'unknown error'}`);
}
