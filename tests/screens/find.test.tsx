import '../support/inKorean';

import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';

import { seedEntry } from '../support/diary';
import { press, renderApp } from '../support/renderApp';

const HIDDEN_TOO = { includeHiddenElements: true };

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

test('a touch on a result lays its word on the stage, although no two measurements agree', async () => {
  const filler = '걷고 또 걸었다.\n\n'.repeat(30);
  await renderApp({
    path: 'find',
    seed: (services) => seedEntry(services, '2027-01-03', { body: `${filler}백운대\n\n${filler}` })
  });
  await screen.findByTestId('find-field');
  await type('백운대');
  const result = await screen.findByTestId('find-result-2027-01-03');
  let count = 0;
  const measures = jest.spyOn(View.prototype, 'getBoundingClientRect');
  measures.mockImplementation(function () {
    const isRow = StyleSheet.flatten(this.props.style)?.position === 'absolute';
    return { top: 0, left: 0, width: 0, height: isRow ? 100.5 - (count++ % 2) / 1e4 : 450 };
  });

  fireEvent(result, 'pressIn');
  const stage = within(await screen.findByTestId('reader-stage', HIDDEN_TOO));
  expect(stage.getByTestId('marked-word', HIDDEN_TOO)).toHaveTextContent('백운대');
  expect(stage.getAllByText('걷고 또 걸었다.', HIDDEN_TOO).length).toBe(5);
  measures.mockRestore();

  fireEvent.press(result);
  await waitFor(() => expect(screen.getByTestId('reader-header')).toHaveTextContent(/1월 3일/));
});
