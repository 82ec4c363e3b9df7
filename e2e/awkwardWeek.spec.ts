import { createCapturedPicture } from '../scripts/sampleDiary/createCapturedPicture';
import { addPhotos, browseFor, completeDay, keepSelection } from '../scripts/writeDay';
import { expect, test } from './support/test';

const BODY = '지수랑 북한산에 다녀왔다.\n도토리묵이 맛있었다 🌰';

test.use({ locale: 'ko-KR' });

test('an awkward first week in Korean, led by the status alone, ends in a fifth prize', async ({
  app,
  page
}) => {
  test.slow();
  const status = page.getByTestId('week-status');
  const tap = (testID) => page.getByTestId(testID).tap();
  const getBalls = (testID) => page.getByTestId(testID).getByTestId('ball');
  const follow = async (time, words) => {
    await app.setTime(`2027-01-${time}`);
    await expect(status).toContainText(words);
    await status.tap();
  };
  const write = async () => {
    await page.getByTestId('editor-body').fill(BODY);
    await addPhotos(page);
  };
  const complete = (day) => completeDay(page, `2027-01-${day}`);

  await test.step('a Saturday install has missed nothing', async () => {
    await app.launch({ at: '2027-01-02T15:00' });
    await expect(status).toContainText('번호는 내일부터 모아요');
    await expect(status).not.toContainText('봉투');
    await expect(page.getByText('일기를 시작하기 전')).toHaveCount(6);
  });

  await test.step('at 00:30 the status leads to Sunday', async () => {
    await follow('04T00:30', '일요일 일기를 아직 안 썼어요');
    await write();
    await complete('03');
    await expect(status).toContainText('봉투 도착까지 5일 20시간');
  });

  await test.step('Tuesday goes by unwritten', async () => {
    for (const day of ['04', '06', '07']) {
      await follow(`${day}T19:30`, `봉투 도착까지 ${9 - Number(day)}일 1시간`);
      await write();
      await complete(day);
    }
  });

  await test.step('on Friday at 23:50 Tuesday has no photo, and one of Friday will not do', async () => {
    await follow('08T23:50', /화요일과 오늘 일기는 자정까지만 쓸 수 있어요\s*10분 남음/);
    await expect(page.getByTestId('editor-no-photo')).toContainText('화요일에 찍은 사진이 필요');
    await page.getByTestId('editor-body').fill(BODY);
    await tap('editor-add-photos');
    const pick = async (day) => ({
      name: `${day}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await createCapturedPicture(`2027:01:${day} 12:00:00`, 80, 60)
    });
    await browseFor(page, [await pick('08'), await pick('05')]);
    await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
      /08\.jpg: 2027년 1월 8일 사진이에요.*자정까지만 쓸 수 있어요/s
    );
    await keepSelection(page, 1);
    await complete('05');
  });

  const six = await test.step('the sixth ball leads to the numbers and a purchase', async () => {
    await follow('08T23:54', /오늘 일기는 자정까지만 쓸 수 있어요\s*6분 남음/);
    await write();
    await tap('editor-complete');
    await tap('arrival-next');
    await expect(getBalls('numbers-line')).toHaveCount(6);
    const numbers = await getBalls('numbers-line').allTextContents();
    await tap('numbers-purchase');
    await page.getByTestId('purchase-tickets').fill('1');
    await tap('purchase-save');
    await expect(page.getByTestId('numbers-logged')).toContainText('1,000원');
    await page.goto('/');
    return numbers;
  });

  await test.step('Saturday is written after 21:00, and its envelope comes at once', async () => {
    await follow('09T22:00', '오늘 일기는 자정까지만 쓸 수 있어요');
    await write();
    const bonus = await complete('09');
    await follow('09T22:10', '봉투가 도착했어요');
    await tap('envelope-open');
    await expect(getBalls('receipt-main')).toHaveText(six);
    await expect(getBalls('receipt-bonus')).toHaveText(String(bonus));
    await page.getByRole('button', { name: '뒤로' }).tap();
  });

  await test.step('three matches are a fifth prize, whose amount is only suggested', async () => {
    await follow('09T22:20', '당첨을 확인해 보세요');
    const others = Array.from({ length: 10 }, (_, index) => String(index + 1));
    const drawn = [...six.slice(0, 3), ...others.filter((number) => !six.includes(number))];
    for (const [index, number] of drawn.slice(0, 6).entries()) {
      await page.getByTestId(`result-number-${index}`).fill(number);
    }
    await page.getByTestId('result-bonus').fill(drawn[6]);
    await tap('result-save');
    await expect(page.getByTestId('result-rank')).toHaveText('5등');
    await expect(page.getByTestId(/^result-day-/)).toHaveText(Array(3).fill(/북한산/));
    await expect(page.getByTestId('result-logged')).not.toContainText('5,000원');
    for (const testID of ['result-purchase', 'purchase-suggestion', 'purchase-save']) {
      await tap(testID);
    }
    await expect(page.getByTestId('result-logged')).toContainText('5,000원');
    await page.getByRole('button', { name: '뒤로' }).tap();
    await expect(status).toContainText(/5등.*5,000원/);
  });
});
