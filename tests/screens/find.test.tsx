import '../support/inKorean';

import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { getSetting } from '@/storage/settingsStorage';

import { seedEntry } from '../support/diary';
import { press, renderApp } from '../support/renderApp';

const type = (text) =>
  act(async () => fireEvent.changeText(screen.getByTestId('find-field'), text));

test('Find offers earlier years, searches while Korean is composed, and turns the calendar', async () => {
  await renderApp({
    path: 'calendar',
    seed: async (services) => {
      await seedEntry(services, '2025-01-06', { body: '첫눈이 왔다.', ball: 17 });
      await seedEntry(services, '2026-04-05', { photos: [{}, { caption: '북한산 둘레길' }] });
      await seedEntry(services, '2027-01-03', { body: '지수랑 북한산에 다녀왔다.', ball: 26 });
    }
  });
  await press('calendar-find');
  expect(await screen.findByLabelText('2년 전 오늘, 첫눈이 왔다., 17번 공')).toBeOnTheScreen();
  expect(screen.getByTestId('find-field').props).not.toHaveProperty('value');

  for (const step of ['북', '북ㅎ', '북하', '북한사', '북한산']) {
    await type(step);
    const rows = await screen.findAllByTestId(/^find-result-/);
    expect(rows.map((row) => row.props.testID.slice(-10))).toEqual(['2027-01-03', '2026-04-05']);
  }
  const row = screen.getByTestId('find-result-2026-04-05');
  expect(row.props.accessibilityLabel).toBe(
    '2026년 4월 5일 일요일, 사진 설명: 북한산 둘레길, 1번 공'
  );
  expect(within(row).getByTestId('marked-word')).toHaveTextContent('북한산');

  await type('북한산 첫눈');
  expect(screen.getByTestId('find-status')).toHaveTextContent('찾는 일기가 없어요');
  await press('find-clear');
  await press('find-month-2026-04');
  expect(await screen.findByTestId('calendar-period')).toHaveTextContent('2026년 4월');
  expect(screen.queryByTestId('find-field')).toBeNull();
});

test('a date, a dropped particle and a second match are each shown for what they are', async () => {
  await renderApp({
    path: 'find',
    at: '2029-02-28T12:00',
    seed: async (services) => {
      await seedEntry(services, '2027-07-03', { body: '2월이 그립다' });
      await seedEntry(services, '2028-02-29', {
        body: '할머니가 오셨다.',
        photos: [{}, { id: 'porch', caption: '마루의 할머니' }]
      });
    }
  });
  const getRow = () => screen.findByTestId('find-result-2028-02-29');
  expect(await screen.findByTestId('find-anniversary-2028-02-29')).toHaveTextContent(
    /1년 전 2월 29일/
  );

  await type('Feb 29');
  expect(await getRow()).toHaveTextContent(/할머니가 오셨다/);
  await type('2월');
  await screen.findByText('일기를 쓴 달 1개 · 일기 1편');
  expect(screen.getAllByTestId(/^find-(month|result)-/).map(({ props }) => props.testID)).toEqual([
    'find-month-2028-02',
    'find-result-2027-07-03'
  ]);

  await type('할머니는');
  await screen.findByText('조사를 빼고 찾은 일기 1편');
  expect(screen.getByTestId('find-next-2028-02-29')).toHaveTextContent('찾은 곳 1/2 · 다음');
  await press('find-next-2028-02-29');
  expect(await getRow()).toHaveTextContent(/사진 설명: 마루의 할머니/);
  await press('find-result-2028-02-29');
  await waitFor(() => expect(getSetting('readingPosition')).toMatchObject({ photoId: 'porch' }));
});
