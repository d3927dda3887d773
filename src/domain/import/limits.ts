export const MAX_FILE_MEGABYTES = 50;
/** The sum over the CSV files of a zip. Other files are never extracted. */
export const MAX_UNZIPPED_MEGABYTES = 100;
export const MAX_ROW_COUNT = 250_000;

export const SHORTER_EXPORT_ADVICE = "Export a shorter date range and import it in parts.";
