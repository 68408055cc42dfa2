export type ArchiveErrorCode =
  'notArchive' | 'truncated' | 'corrupt' | 'unsupported' | 'tooLarge' | 'unsafePath';

/** The content of an archive is invalid. A failure of the file system is a plain `Error`. */
export class ArchiveError extends Error {
  readonly code: ArchiveErrorCode;

  constructor(code: ArchiveErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function assertWithinLimit(name: string, value: number, limit: number): void {
  if (value > limit) {
    throw new ArchiveError('tooLarge', `${name} must be at most ${limit}, received ${value}`);
  }
}
