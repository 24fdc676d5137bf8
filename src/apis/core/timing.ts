export interface DriveTiming {
  /** Limit for one HTTP request, including its response body. */
  requestTimeoutMs: number;
  /** The delay before each retry, to which up to 50% of jitter is added. */
  retryDelaysMs: readonly number[];
  changePollIntervalMs: number;
}

export const DEFAULT_DRIVE_TIMING: DriveTiming = {
  requestTimeoutMs: 30_000,
  retryDelaysMs: [1_000, 2_000, 4_000],
  changePollIntervalMs: 30_000,
};
