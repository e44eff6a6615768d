import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const SOURCE_PATH = path.join(__dirname, '../assets/icon.svg');
const CATALOG_DIRECTORY = path.join(__dirname, '../ios/Teyura/Images.xcassets');

/** Xcode derives every smaller icon from this one. */
const ICON_SIZE_PX = 1024;
/** Matches the image's size in LaunchScreen.storyboard. */
const LAUNCH_MARK_SIZE_PT = 160;
const LAUNCH_MARK_SCALES = [2, 3];
const LAUNCH_MARK_VARIANTS = [
  {name: 'light', color: '#000'},
  {name: 'dark', color: '#fff', appearances: [{appearance: 'luminosity', value: 'dark'}]},
];

async function writeContents(directory: string, images?: object[]): Promise<void> {
  const contents = {images, info: {author: 'xcode', version: 1}};
  await writeFile(path.join(directory, 'Contents.json'), `${JSON.stringify(contents, null, 2)}\n`);
}

async function writeAppIcon(): Promise<void> {
  const directory = path.join(CATALOG_DIRECTORY, 'AppIcon.appiconset');
  const filename = 'AppIcon.png';
  await mkdir(directory, {recursive: true});
  // The App Store rejects an icon that has an alpha channel.
  await sharp(SOURCE_PATH)
    .resize(ICON_SIZE_PX)
    .removeAlpha()
    .toFile(path.join(directory, filename));
  await writeContents(directory, [
    {filename, idiom: 'universal', platform: 'ios', size: `${ICON_SIZE_PX}x${ICON_SIZE_PX}`},
  ]);
}

/** Draws the icon's white strokes in `color` on a transparent background. */
async function writeMark(outputPath: string, sizePx: number, color: string): Promise<void> {
  const size = {width: sizePx, height: sizePx};
  const alpha = await sharp(SOURCE_PATH).resize(sizePx).extractChannel('red').raw().toBuffer();
  await sharp({create: {...size, channels: 3, background: color}})
    .joinChannel(alpha, {raw: {...size, channels: 1}})
    .toFile(outputPath);
}

async function writeLaunchMark(): Promise<void> {
  const directory = path.join(CATALOG_DIRECTORY, 'LaunchMark.imageset');
  const images: object[] = [];
  await mkdir(directory, {recursive: true});
  for (const scale of LAUNCH_MARK_SCALES) {
    for (const {name, color, appearances} of LAUNCH_MARK_VARIANTS) {
      const filename = `${name}@${scale}x.png`;
      await writeMark(path.join(directory, filename), LAUNCH_MARK_SIZE_PT * scale, color);
      images.push({appearances, filename, idiom: 'universal', scale: `${scale}x`});
    }
  }
  await writeContents(directory, images);
}

async function buildIcons(): Promise<void> {
  await writeAppIcon();
  await writeLaunchMark();
  await writeContents(CATALOG_DIRECTORY);
}

buildIcons();
