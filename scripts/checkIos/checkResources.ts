import {existsSync} from 'node:fs';
import path from 'node:path';
import {XMLParser} from 'fast-xml-parser';
import sharp from 'sharp';
import type {Report} from './report';
import {findFiles, getAbsolutePath, readText} from './repository';
import {readXml} from './xml';

const CATALOG_DIRECTORY = 'ios/Teyura/Images.xcassets';
const ICON_PATH = `${CATALOG_DIRECTORY}/AppIcon.appiconset/AppIcon.png`;
const STORYBOARD_PATH = 'ios/Teyura/LaunchScreen.storyboard';

function checkStoryboard(report: Report): void {
  const parser = new XMLParser({ignoreAttributes: false, attributeNamePrefix: ''});
  const {resources} = parser.parse(readXml(STORYBOARD_PATH)).document;
  const images: {name: string}[] = [resources.image].flat();
  for (const {name} of images) {
    report.expect(
      existsSync(getAbsolutePath(`${CATALOG_DIRECTORY}/${name}.imageset`)),
      `${STORYBOARD_PATH}: the asset catalog has no image named ${name}`,
    );
  }
}

function checkCatalog(report: Report): void {
  for (const contentsPath of findFiles(`${CATALOG_DIRECTORY}/*/Contents.json`)) {
    for (const {filename} of JSON.parse(readText(contentsPath)).images) {
      const imagePath = path.join(path.dirname(contentsPath), filename);
      report.expect(existsSync(getAbsolutePath(imagePath)), `${imagePath} is listed but missing`);
    }
  }
}

export async function checkResources(report: Report): Promise<void> {
  checkStoryboard(report);
  checkCatalog(report);
  const {hasAlpha} = await sharp(getAbsolutePath(ICON_PATH)).metadata();
  report.expect(!hasAlpha, `${ICON_PATH} has an alpha channel, which the App Store rejects`);
}
