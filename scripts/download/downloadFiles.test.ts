import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import { setUpTemporaryDirectory } from "@test/helpers/temporaryDirectory";
import { downloadFiles } from "./downloadFiles";

const getPath = setUpTemporaryDirectory();

const ROUTES = {
  "/file": (response) => response.end("content"),
  "/large": (response) => response.end(Buffer.alloc(21e6)),
  "/redirect": (response) => response.writeHead(302, { location: "/file" }).end(),
  "/missing": (response) => response.writeHead(404).end(),
  "/stalled": (response) => response.write("con"),
  "/truncated": (response) =>
    response.writeHead(200, { "content-length": 100 }).write("con", () => response.destroy()),
};
const server = http.createServer((request, response) => ROUTES[request.url](response));
beforeAll(() => once(server.listen(0, "127.0.0.1"), "listening"));
afterAll(() => {
  server.closeAllConnections();
  server.close();
});

const createDownload = (route, overrides) => ({
  url: `http://127.0.0.1:${server.address().port}${route}`,
  outputPath: getPath("usda", "output.zip"),
  validateFile: async () => undefined,
  ...overrides,
});
const download = (downloads, options) => downloadFiles(downloads, { log: jest.fn(), ...options });
const readOutput = () => fs.readFileSync(getPath("usda", "output.zip"), "utf8");

test.each(["/file", "/redirect"])("%s is saved", async (route) => {
  expect(await download([createDownload(route)])).toEqual([]);
  expect(readOutput()).toBe("content");
});

test("a large download reports its progress", async () => {
  const log = jest.fn();
  await download([createDownload("/large")], { log });
  expect(log).toHaveBeenCalledWith("  20 MB of 21 MB");
});

test("a file that is already there is not requested again", async () => {
  await download([createDownload("/file")]);
  expect(await download([createDownload("/missing")])).toEqual([]);
});

test("an HTTP error names the file, the address and the status", async () => {
  const [failure] = await download([createDownload("/missing")]);
  expect(failure).toMatch(/^output\.zip from http:.*\/missing: .* 404\.$/);
});

test("a truncated response leaves no file", async () => {
  expect(await download([createDownload("/truncated")])).toHaveLength(1);
  expect(fs.readdirSync(getPath("usda"))).toEqual([]);
});

test("a stalled response times out", async () => {
  const [failure] = await download([createDownload("/stalled")], { idleTimeoutMs: 100 });
  expect(failure).toMatch(/sent nothing for 0.1 s/);
});

test("an invalid file is not kept", async () => {
  const validateFile = () => Promise.reject(new Error("Not a zip file."));
  expect(await download([createDownload("/file", { validateFile })])).toHaveLength(1);
  expect(fs.readdirSync(getPath("usda"))).toEqual([]);
});

test("a failure does not stop the next download", async () => {
  await download([createDownload("/missing"), createDownload("/file")]);
  expect(readOutput()).toBe("content");
});
