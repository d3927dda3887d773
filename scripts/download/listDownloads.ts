import { readFile } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { STOCK_PHOTO_TEMPLATES } from "@data/templates/stockPhotoTemplates";
import { ARCHIVE_NAMES, getArchivePath } from "../assets/paths";
import { readCsv } from "../assets/usda/readCsv";
import type { Download } from "./downloadFiles";

const USDA_DATASETS_URL = "https://fdc.nal.usda.gov/fdc-datasets/";
const PHOTO_WIDTH = 1200;
/** Both sites end a photograph's page address with its id, after an optional title. */
const UNSPLASH_PAGE = /^https:\/\/unsplash\.com\/photos\/[\w-]*([\w-]{11})$/;
const PEXELS_PAGE = /^https:\/\/www\.pexels\.com\/photo\/(?:[\w-]+-)?(\d+)\/$/;

/** The address of the image on the Unsplash or Pexels page `pageUrl`. */
export function getPhotoUrl(pageUrl: string): string {
  const [, unsplashId] = UNSPLASH_PAGE.exec(pageUrl) ?? [];
  if (unsplashId) return `https://unsplash.com/photos/${unsplashId}/download?w=${PHOTO_WIDTH}`;
  const [, pexelsId] = PEXELS_PAGE.exec(pageUrl) ?? [];
  if (!pexelsId) throw new Error(`${pageUrl} is not an Unsplash or Pexels photograph page.`);
  return `https://images.pexels.com/photos/${pexelsId}/pexels-photo-${pexelsId}.jpeg?w=${PHOTO_WIDTH}`;
}

function validateArchive(filePath: string): Promise<void> {
  return readCsv(filePath, { fileName: "food.csv", columns: { fdcId: "fdc_id" } }, () => undefined);
}

async function validatePhoto(filePath: string): Promise<void> {
  // From a buffer, because libvips keeps a file open, which blocks renaming it on Windows.
  await sharp(await readFile(filePath)).stats();
}

/** The inputs of the full build, with their paths under `dataDirectory`. */
export function listDownloads(dataDirectory: string): Download[] {
  const archives = Object.values(ARCHIVE_NAMES).map((archiveName) => ({
    url: USDA_DATASETS_URL + archiveName,
    outputPath: getArchivePath(dataDirectory, archiveName),
    validateFile: validateArchive,
  }));
  const photos = STOCK_PHOTO_TEMPLATES.map(({ credit, photoFile }) => ({
    url: getPhotoUrl(credit.sourceUrl),
    outputPath: path.join(dataDirectory, "photos", photoFile),
    validateFile: validatePhoto,
  }));
  return [...archives, ...photos];
}
