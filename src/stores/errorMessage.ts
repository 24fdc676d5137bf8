/** Displays a short user-facing message, such as a toast. */
export type ShowMessage = (message: string) => void;

/** Services reject with an Error whose `message` is user-facing. */
export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
