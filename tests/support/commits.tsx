import { Profiler } from 'react';

/** How often the app has committed. Import this before `renderApp`. */
export const commits = { count: 0 };

jest.doMock('../../app/App', () => {
  const { default: App } = jest.requireActual('../../app/App');
  const CountedApp = (props) => (
    <Profiler id="app" onRender={() => commits.count++}>
      <App {...props} />
    </Profiler>
  );
  return { __esModule: true, default: CountedApp };
});
