import { unzipSync, type UnzipFileInfo } from "fflate";
import { BYTES_PER_MEGABYTE } from "../bytes";
import { UserFacingError } from "../errors";
import { MAX_UNZIPPED_MEGABYTES, SHORTER_EXPORT_ADVICE } from "./limits";

export interface NamedBytes {
  name: string;
  bytes: Uint8Array;
}

const ZIP_SIGNATURE = [0x50, 0x4b];
const XLS_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** Workbooks of Excel, LibreOffice and Numbers are zips that contain one of these paths. */
const WORKBOOK_PATH = /^(xl\/workbook\.|content\.xml$|Index\/Document\.iwa$)|\.xlsx$/;
const WORKBOOK_MESSAGE =
  "This is a spreadsheet workbook, such as an .xlsx file. Open it in your spreadsheet app, save it as “CSV UTF-8” and choose that file.";

const hasSignature = (bytes: Uint8Array, signature: number[]) =>
  signature.every((byte, index) => bytes[index] === byte);

const getBaseName = (path: string) => path.replace(/^.*[/\\]/, "");

/** Excludes the hidden `._name.csv` files that macOS adds to a zip. */
const isCsvFile = ({ name }: UnzipFileInfo) => /^[^.].*\.csv$/i.test(getBaseName(name));

function unzipFiles(bytes: Uint8Array, filter: (file: UnzipFileInfo) => boolean) {
  try {
    return unzipSync(bytes, { filter });
  } catch (error) {
    throw new UserFacingError(
      "This zip is incomplete, damaged or protected by a password. Download it again, or unzip it and choose a CSV file from it.",
      { cause: error },
    );
  }
}

/** Reads the zip's directory and extracts nothing. */
function listZipFiles(bytes: Uint8Array): UnzipFileInfo[] {
  const files: UnzipFileInfo[] = [];
  unzipFiles(bytes, (file) => {
    files.push(file);
    return false;
  });
  return files;
}

/** The CSV files of a zip, or `file` itself if it is not a zip. */
export function extractCsvFiles(file: NamedBytes): NamedBytes[] {
  if (hasSignature(file.bytes, XLS_SIGNATURE)) throw new UserFacingError(WORKBOOK_MESSAGE);
  if (!hasSignature(file.bytes, ZIP_SIGNATURE)) return [file];

  const zipFiles = listZipFiles(file.bytes);
  const csvFiles = zipFiles.filter(isCsvFile);
  if (csvFiles.length === 0) {
    const isWorkbook = zipFiles.some(({ name }) => WORKBOOK_PATH.test(name));
    throw new UserFacingError(
      isWorkbook
        ? WORKBOOK_MESSAGE
        : "This zip has no CSV files. Choose the export from your tracker.",
    );
  }
  // fflate allocates the declared size of a deflated file, and copies all of a stored one.
  const byteCount = csvFiles.reduce((sum, csv) => sum + Math.max(csv.originalSize, csv.size), 0);
  if (byteCount > MAX_UNZIPPED_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new UserFacingError(
      `The CSV files in this zip are over the limit of ${MAX_UNZIPPED_MEGABYTES} MB when unzipped. ${SHORTER_EXPORT_ADVICE}`,
    );
  }
  const extractedFiles = Object.entries(unzipFiles(file.bytes, isCsvFile));
  return extractedFiles.map(([path, bytes]) => ({ name: getBaseName(path), bytes }));
}
