// Usage: npx tsx scripts/native/generateIcons.ts. Renders the launcher icons from the mark.
import sharp from 'sharp';

const MARK_PATH = 'assets/mark.svg';
const IOS_ICON_PATH = 'ios/Osteon/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const PAGE_COLOR = '#F8F9FC';

async function renderIcon(iconSize: number, markSize: number, background: string) {
  const mark = await sharp(MARK_PATH).resize(markSize).png().toBuffer();
  const canvas = sharp({ create: { width: iconSize, height: iconSize, channels: 4, background } });
  return canvas.composite([{ input: mark }]);
}

async function generateIcons(): Promise<void> {
  // App Store Connect rejects an icon that has an alpha channel.
  const iosIcon = await renderIcon(1024, 720, PAGE_COLOR);
  await iosIcon.removeAlpha().toFile(IOS_ICON_PATH);

  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    const outputDirectory = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}`;
    // Launchers mask an adaptive icon's 108 dp layer, and guarantee only the central 66 dp.
    const adaptiveForeground = await renderIcon(108 * scale, 52 * scale, 'transparent');
    await adaptiveForeground.toFile(`${outputDirectory}/ic_launcher_foreground.png`);
    // Android 7 has no adaptive icons.
    const legacyIcon = await renderIcon(48 * scale, 36 * scale, PAGE_COLOR);
    await legacyIcon.toFile(`${outputDirectory}/ic_launcher.png`);
  }
}

generateIcons().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
