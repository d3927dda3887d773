/** An error whose message is written for the user and is shown unchanged. */
export class UserFacingError extends Error {
  override name = "UserFacingError";
}

/** SQLite found a damaged page in the user database. Retrying does not help. */
export class CorruptDiaryError extends UserFacingError {
  override name = "CorruptDiaryError";

  constructor() {
    super("Your diary file is damaged. Keep a copy by exporting it in Settings, under Your data.");
  }
}

/** The message to show for `error`: its own if written for the user, else `fallback`. */
export function describeError(error: unknown, fallback: string): string {
  if (error instanceof UserFacingError) return error.message;
  if (/disk is full|SQLITE_FULL|ENOSPC|no space|enough space/i.test(String(error))) {
    return "Your phone’s storage is full. Free some space and try again. Nothing was changed.";
  }
  return fallback;
}
