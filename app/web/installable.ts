import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generateImageAsync } from '@expo/image-utils';

const APP_DIRECTORY = join(__dirname, '..');
/** The theme's `background`. The theme module imports React Native, so a build script cannot load it. */
const BACKGROUND_COLORS = { light: '#F6F1E4', dark: '#171B13' };
const ICON_SIZES = { favicon: 48, appleTouch: 180, small: 192, large: 512 };

function getIconPath(size: number): string {
  return `/icons/${size}.png`;
}

function describeIcon(size: number, purpose: 'any' | 'maskable') {
  return { src: getIconPath(size), sizes: `${size}x${size}`, type: 'image/png', purpose };
}

const MANIFEST = {
  id: '/',
  name: 'Family Vault',
  short_name: 'Vault',
  start_url: '/',
  display: 'standalone',
  background_color: BACKGROUND_COLORS.light,
  theme_color: BACKGROUND_COLORS.light,
  icons: [
    describeIcon(ICON_SIZES.small, 'any'),
    describeIcon(ICON_SIZES.large, 'any'),
    describeIcon(ICON_SIZES.large, 'maskable'),
  ],
};

const HEAD_ELEMENTS = `
<meta name="robots" content="noindex" />
<meta name="color-scheme" content="light dark" />
<meta name="theme-color" media="(prefers-color-scheme: light)" content="${BACKGROUND_COLORS.light}" />
<meta name="theme-color" media="(prefers-color-scheme: dark)" content="${BACKGROUND_COLORS.dark}" />
<link rel="manifest" href="/manifest.webmanifest" />
<link rel="icon" href="${getIconPath(ICON_SIZES.favicon)}" />
<link rel="apple-touch-icon" href="${getIconPath(ICON_SIZES.appleTouch)}" />
<style>
  html { background: ${BACKGROUND_COLORS.light} }
  @media (prefers-color-scheme: dark) { html { background: ${BACKGROUND_COLORS.dark} } }
</style>
`;

async function writeIcon(webDirectory: string, size: number): Promise<void> {
  const { source } = await generateImageAsync(
    { projectRoot: APP_DIRECTORY, cacheType: 'web-icons' },
    {
      src: join(APP_DIRECTORY, 'assets/icon.png'),
      name: `${size}.png`,
      width: size,
      height: size,
      resizeMode: 'cover',
    },
  );
  await writeFile(join(webDirectory, getIconPath(size)), source);
}

/** Adds the manifest and the icons to an exported app, and links them from its index page. */
export async function addInstallFiles(webDirectory: string): Promise<void> {
  await mkdir(join(webDirectory, 'icons'));
  for (const size of Object.values(ICON_SIZES)) await writeIcon(webDirectory, size);
  await writeFile(join(webDirectory, 'manifest.webmanifest'), JSON.stringify(MANIFEST));
  const indexPath = join(webDirectory, 'index.html');
  const indexPage = await readFile(indexPath, 'utf8');
  await writeFile(indexPath, indexPage.replace('</head>', `${HEAD_ELEMENTS}</head>`));
}
