import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import sharp from "sharp";
import { STAPLE_FOODS } from "@data/stapleFoods";
import { TEMPLATES } from "@data/templates";
import { buildTemplates } from "./buildTemplates";

const STOCK_TEMPLATES = TEMPLATES.filter(({ photoSource }) => photoSource === "stock");
let options;

beforeEach(() => {
  const dataDirectory = mkdtempSync(path.join(os.tmpdir(), "gramleaf-templates-"));
  mkdirSync(path.join(dataDirectory, "photos"));
  options = {
    dataDirectory,
    outputDirectory: path.join(dataDirectory, "output"),
    catalogFoodIds: new Set(STAPLE_FOODS.map(({ id }) => id)),
  };
});

afterEach(() => rmSync(options.dataDirectory, { recursive: true }));

async function addStockPhotos(count) {
  const create = { width: 8, height: 6, channels: 3, background: "green" };
  for (const { photoFile } of STOCK_TEMPLATES.slice(0, count)) {
    await sharp({ create }).toFile(path.join(options.dataDirectory, "photos", photoFile));
  }
}

test("the starter build writes a photograph for each of 16 templates", async () => {
  const templates = await buildTemplates({ ...options, dataDirectory: null });

  const writtenTemplates = templates.filter(({ photoPath }) =>
    existsSync(path.join(options.outputDirectory, photoPath)),
  );
  expect(writtenTemplates).toHaveLength(16);
});

test("omits a template whose photograph is missing", async () => {
  await addStockPhotos(13);

  const templates = await buildTemplates(options, STOCK_TEMPLATES);

  expect(templates.map(({ id }) => id)).toEqual(STOCK_TEMPLATES.slice(0, 13).map(({ id }) => id));
});

test("resolves staple names to food ids", async () => {
  await addStockPhotos(13);
  const definitions = STOCK_TEMPLATES.map((entry) => ({ ...entry, components: [["Egg", 50]] }));

  const [template] = await buildTemplates(options, definitions);

  expect(template.items).toEqual([{ foodId: "usda-ndb-01123", baseAmount: 50 }]);
});

test("fails with fewer than 13 photographs", async () => {
  await addStockPhotos(12);

  await expect(buildTemplates(options, STOCK_TEMPLATES)).rejects.toThrow("Only 12 templates");
});

test("fails on a food id that the catalog lacks", async () => {
  options.catalogFoodIds.delete("usda-ndb-01123");

  await expect(buildTemplates(options)).rejects.toThrow("usda-ndb-01123 (Egg)");
});

test("fails on a component that is not a staple", async () => {
  const definitions = TEMPLATES.map((entry) => ({ ...entry, components: [["Eg", 50]] }));

  await expect(buildTemplates(options, definitions)).rejects.toThrow('named "Eg"');
});

test("fails with the file name of a damaged photograph", async () => {
  const [{ photoFile }] = STOCK_TEMPLATES;
  writeFileSync(path.join(options.dataDirectory, "photos", photoFile), "not a JPEG");

  await expect(buildTemplates(options)).rejects.toThrow(photoFile);
});
