import fs from "node:fs";
import { STOCK_PHOTO_TEMPLATES } from "@data/templates/stockPhotoTemplates";
import { setUpTemporaryDirectory } from "@test/helpers/temporaryDirectory";
import { getPhotoUrl, listDownloads } from "./listDownloads";

const getPath = setUpTemporaryDirectory();

test.each([
  ["https://unsplash.com/photos/v-UlAEJTSVw", "/photos/v-UlAEJTSVw/download"],
  ["https://unsplash.com/photos/bowl-of-salad-IGfIGP5ONV0", "/photos/IGfIGP5ONV0/download"],
  ["https://www.pexels.com/photo/566566/", "/photos/566566/pexels-photo-566566.jpeg"],
  ["https://www.pexels.com/photo/2-salads-161231/", "/photos/161231/pexels-photo-161231.jpeg"],
])("the image of %s is at %s", (pageUrl, expectedPath) => {
  expect(new URL(getPhotoUrl(pageUrl)).pathname).toBe(expectedPath);
});

test("the three archives and every stock photograph have their own address", () => {
  const urls = new Set(listDownloads(getPath()).map(({ url }) => url));
  expect(urls.size).toBe(3 + STOCK_PHOTO_TEMPLATES.length);
});

test.each([".zip", ".jpg"])("an HTML page is not accepted as a %s file", async (extension) => {
  const download = listDownloads(getPath()).find((item) => item.outputPath.endsWith(extension));
  fs.writeFileSync(getPath("page"), "<html>Sign in</html>");
  await expect(download.validateFile(getPath("page"))).rejects.toThrow();
});
