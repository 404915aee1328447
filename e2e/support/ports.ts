export const PREVIEW_PORT = Number(process.env.E2E_PREVIEW_PORT ?? 3100);
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** Returns the API port of a test worker: 8101, 8102 and so on by default. */
export function getApiPort(workerIndex: number): number {
  return PREVIEW_PORT + 5001 + workerIndex;
}
