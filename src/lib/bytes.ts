const BYTES_PER_MEGABYTE = 1_000_000;

/** Rounds up to one decimal place, so that a size just over a limit never shows as the limit. */
export function toMegabytes(byteSize: number): number {
  return Math.ceil((byteSize * 10) / BYTES_PER_MEGABYTE) / 10;
}
