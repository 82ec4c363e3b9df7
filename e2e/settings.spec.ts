import { importArchive } from '../scripts/driveApp';
import { writeArchive } from '../scripts/sampleDiary/writeArchive';
import { THEME_NAMES, THEMES } from '../src/lib/constants/themes';
import { expect, test } from './support/test';

const toRgb = (hex) =>
  `rgb(${hex
    .match(/\w\w/g)
    .map((part) => parseInt(part, 16))
    .join(', ')})`;

const expectGroundAndIcon = async (page, name) => {
  await expect(page.locator('body')).toHaveCSS(
    'background-color',
    toRgb(THEMES[name].colors.ground)
  );
  await expect(page.locator('link[rel=icon]')).toHaveAttribute('href', `/icons/${name}.png`);
};

const expectTheme = async (page, name) => {
  const { colors, fonts } = THEMES[name];
  const title = page.getByRole('heading', { name: 'Settings' });
  await expect(page.getByTestId(`theme-${name}`)).toBeChecked();
  await expect(title).toHaveCSS('color', toRgb(colors.ink));
  await expect(title).toHaveCSS(
    'font-family',
    new RegExp(`^${fonts.display.replace('Bold', '_700Bold')}`)
  );
  await expectGroundAndIcon(page, name);
};

test('acceptance check 12: night changes the colours, fonts and icon at once', async ({
  app,
  page
}) => {
  await app.launch({ path: '/settings' });
  await expectTheme(page, 'retail');

  await page.getByTestId('theme-night').tap();
  await expectTheme(page, 'night');
  await page.waitForFunction(() =>
    [...document.fonts].some(
      (font) => font.family === 'GowunBatang_700Bold' && font.status === 'loaded'
    )
  );
  expect((await page.request.get('/icons/night.png')).headers()['content-type']).toBe('image/png');

  await page.reload();
  await expectTheme(page, 'night');
});

test("an import's theme applies at once, icon included", async ({ app, page }, testInfo) => {
  const archive = testInfo.outputPath('diary.zip');
  await writeArchive(archive, { days: [], theme: 'grid' });
  await app.launch({ path: '/settings' });
  await importArchive(page, archive);

  await expectGroundAndIcon(page, 'grid');
});

test('before any of the app has loaded, the page already has the saved theme', async ({
  app,
  page,
  context
}) => {
  await app.launch({ path: '/settings' });
  const loading = await context.newPage();
  // These requests are never answered.
  await loading.route('**/*.js', () => undefined);
  for (const name of THEME_NAMES) {
    await page.getByTestId(`theme-${name}`).tap();
    await expectGroundAndIcon(page, name);
    await loading.goto('/', { waitUntil: 'commit' });
    await expect(loading.locator('#root')).toBeEmpty();
    await expectGroundAndIcon(loading, name);
  }
});

test('the first launch says that a browser cannot remind, and leads on in one tap', async ({
  page
}) => {
  await page.goto('/');
  await page.getByTestId('welcome-accept').tap();
  await expect(page.getByText('A browser cannot remind you')).toBeVisible();
  await page.getByTestId('reminder-enable').tap();
  await expect(page.getByTestId(/^slot-/)).toHaveCount(7);

  await page.getByTestId('tab-Settings').tap();
  await expect(page.getByText('A browser cannot remind you')).toBeVisible();
  const toggle = page.getByRole('switch', { name: /Remind me/ });
  await expect(toggle).toBeChecked();
  await toggle.tap();
  await expect(toggle).not.toBeChecked();
});

test('This Week does not wait for the fonts of writing and receipts', async ({ app, page }) => {
  // These requests are never answered.
  await page.route(/GowunBatang|NanumGothicCoding/, () => undefined);

  await app.launch();

  await expect(page.getByTestId('week-status')).toBeVisible();
});
