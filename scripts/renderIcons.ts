// Renders the committed PNG files in assets/ from logo.svg. Usage: npx tsx scripts/renderIcons.ts
import fs from "node:fs";
import path from "node:path";
import sharp from "sharp";

const ASSETS_DIRECTORY = path.resolve(__dirname, "../assets");

type LeafColors = [leftHalf: string, rightHalf: string];

const LOGO_COLORS: LeafColors = ["#3ABF84", "#23835A"];
const COLORS_ON_GREEN: LeafColors = ["#A9E5C4", "#FBF8F2"];
const WHITE: LeafColors = ["#FFFFFF", "#FFFFFF"];

interface Icon {
  name: string;
  size: number;
  /** The logo's share of the width. Android masks all but the central 61% of an adaptive icon. */
  scale: number;
  colors: LeafColors;
  background?: string;
}

const ICONS: Icon[] = [
  { name: "icon", size: 1024, scale: 0.8, colors: COLORS_ON_GREEN, background: "#1F6F4A" },
  { name: "adaptive-icon", size: 1024, scale: 0.5, colors: COLORS_ON_GREEN },
  { name: "monochrome-icon", size: 1024, scale: 0.5, colors: WHITE },
  { name: "notification-icon", size: 96, scale: 1, colors: WHITE },
  { name: "splash-light", size: 1024, scale: 0.8, colors: ["#3ABF84", "#1F6F4A"] },
  { name: "splash-dark", size: 1024, scale: 0.8, colors: ["#7FDDAE", "#3ABF84"] },
];

async function renderIcon(logoSvg: string, { name, size, scale, colors, background }: Icon) {
  const svg = logoSvg.replace(/#\w{6}\b/g, (color) => colors[LOGO_COLORS.indexOf(color)] ?? color);
  const logo = await sharp(Buffer.from(svg))
    .resize(Math.round(size * scale))
    .toBuffer();
  const canvas = sharp({
    create: { width: size, height: size, channels: 4, background: background ?? "#0000" },
  }).composite([{ input: logo }]);
  // The App Store rejects an icon that has an alpha channel.
  await (background ? canvas.removeAlpha() : canvas).toFile(
    path.join(ASSETS_DIRECTORY, `${name}.png`),
  );
}

const logoSvg = fs.readFileSync(path.join(ASSETS_DIRECTORY, "logo.svg"), "utf8");
void Promise.all(ICONS.map((icon) => renderIcon(logoSvg, icon)));
