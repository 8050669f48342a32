/** A browser speaks its live regions by itself. */
export function announce(): void {}

/** No browser tells. */
export function isScreenReaderOn(): Promise<boolean> {
  return Promise.resolve(false);
}
