import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generateImageAsync } from '@expo/image-utils';
import { DARK_COLORS, LIGHT_COLORS } from '../src/ui/colors';

const APP_DIRECTORY = join(__dirname, '..');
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
  background_color: LIGHT_COLORS.background,
  theme_color: LIGHT_COLORS.background,
  icons: [
    describeIcon(ICON_SIZES.small, 'any'),
    describeIcon(ICON_SIZES.large, 'any'),
    describeIcon(ICON_SIZES.large, 'maskable'),
  ],
};

const HEAD_ELEMENTS = `
<meta name="robots" content="noindex" />
<meta name="color-scheme" content="light dark" />
<meta name="theme-color" media="(prefers-color-scheme: light)" content="${LIGHT_COLORS.background}" />
<meta name="theme-color" media="(prefers-color-scheme: dark)" content="${DARK_COLORS.background}" />
<link rel="manifest" href="/manifest.webmanifest" />
<link rel="icon" href="${getIconPath(ICON_SIZES.favicon)}" />
<link rel="apple-touch-icon" href="${getIconPath(ICON_SIZES.appleTouch)}" />
<style>
  html { background: ${LIGHT_COLORS.background}; --focus-color: ${LIGHT_COLORS.primary} }
  @media (prefers-color-scheme: dark) {
    html { background: ${DARK_COLORS.background}; --focus-color: ${DARK_COLORS.primary} }
  }
  :where(:focus-visible) { outline: 2px solid var(--focus-color); outline-offset: 2px }
  [role='tab']:focus-visible { outline-offset: -2px }
  [tabindex='-1']:focus-visible { outline: none }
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
