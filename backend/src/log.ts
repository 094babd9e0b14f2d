export type Log = (line: string) => void;

/** An error's kind and stack frames. Its message is left out, since it may quote what the user wrote. */
export function describeWithoutMessage(error: unknown): string {
  if (!(error instanceof Error)) return 'A value that is not an error was thrown.';
  const [, frames = ''] = (error.stack ?? '').split(`: ${error.message}\n`);
  return `${error.name}\n${frames}`.trim();
}
