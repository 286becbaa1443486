// Renders the icon and splash images in assets/ from assets/mark.svg.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PALETTES } from '@/constants/tokens';
import { launchChromium } from '@test/browser/support/chromium';

const ASSET_DIRECTORY = path.join(__dirname, '../assets');
const IMAGE_SIZE_PX = 1024;
// Every Android launcher mask keeps a central circle of 66/108 of the image's width.
const ADAPTIVE_MARK_SCALE = 0.54;

interface ImageSpec {
  fileName: string;
  /** The diameter of the circle that encloses the mark, as a fraction of the image's width. */
  markScale: number;
  markColor: string;
  /** Transparent when omitted. */
  backgroundColor?: string;
}

const { dark, light } = PALETTES;

const IMAGES: ImageSpec[] = [
  {
    fileName: 'icon.png',
    markScale: 0.78,
    markColor: dark.accent,
    backgroundColor: dark.background,
  },
  { fileName: 'adaptive-foreground.png', markScale: ADAPTIVE_MARK_SCALE, markColor: dark.accent },
  { fileName: 'adaptive-monochrome.png', markScale: ADAPTIVE_MARK_SCALE, markColor: 'white' },
  { fileName: 'splash-dark.png', markScale: 1, markColor: dark.accent },
  { fileName: 'splash-light.png', markScale: 1, markColor: light.text },
];

async function renderImages(): Promise<void> {
  const markSvg = readFileSync(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({
      viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX },
    });
    for (const { fileName, markScale, markColor, backgroundColor } of IMAGES) {
      await page.setContent(`
        <style>
          body { margin: 0; background: ${backgroundColor ?? 'none'}; }
          svg { display: block; color: ${markColor}; scale: ${markScale}; }
        </style>
        ${markSvg}`);
      await page.screenshot({
        path: path.join(ASSET_DIRECTORY, fileName),
        // The App Store rejects an icon that has an alpha channel.
        omitBackground: backgroundColor === undefined,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderImages();
