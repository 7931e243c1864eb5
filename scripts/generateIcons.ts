// Writes every app icon and launch image from assets/logo.svg.
import sharp from 'sharp';
import {
  buildAppIconSvg,
  buildVectorDrawable,
  launchBackgroundSvg,
  launchLogoSvg,
} from './iconArtwork';
import { writeOutputFile } from './writeOutputFile';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Trivet/Images.xcassets';

const VECTOR_DRAWABLES = {
  ic_launcher_foreground: {
    sizeDp: 108,
    logoScale: 0.5,
  },
  ic_notification: {
    sizeDp: 24,
    logoScale: 1.05,
  },
  launch_logo: { sizeDp: 288, logoScale: 0.42 },
};

/** Android 7 has no adaptive icons. */
const LAUNCHER_SIZES_PX = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

const IOS_LAUNCH_LOGO_SIZE_PT = 120;

function renderSvg(svg: string, sizePx: number) {
  return sharp(Buffer.from(svg)).resize(sizePx, sizePx).png();
}

async function writePng(path: string, image: ReturnType<typeof renderSvg>) {
  writeOutputFile(path, await image.toBuffer());
}

async function generateAndroidIcons(): Promise<void> {
  for (const [name, options] of Object.entries(VECTOR_DRAWABLES)) {
    writeOutputFile(
      `${ANDROID_RESOURCES}/drawable/${name}.xml`,
      buildVectorDrawable(options),
    );
  }
  for (const [density, sizePx] of Object.entries(LAUNCHER_SIZES_PX)) {
    const directory = `${ANDROID_RESOURCES}/mipmap-${density}`;
    await writePng(
      `${directory}/ic_launcher.png`,
      renderSvg(buildAppIconSvg(10), sizePx),
    );
    await writePng(
      `${directory}/ic_launcher_round.png`,
      renderSvg(buildAppIconSvg(24), sizePx),
    );
  }
}

async function generateIosIcons(): Promise<void> {
  // The App Store refuses an icon with an alpha channel.
  await writePng(
    `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    renderSvg(buildAppIconSvg(0), 1024).removeAlpha(),
  );
  await writePng(
    `${IOS_ASSETS}/LaunchBackground.imageset/LaunchBackground.png`,
    renderSvg(launchBackgroundSvg, 256),
  );
  for (const scale of [2, 3]) {
    await writePng(
      `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      renderSvg(launchLogoSvg, IOS_LAUNCH_LOGO_SIZE_PT * scale),
    );
  }
}

generateAndroidIcons().then(generateIosIcons);
