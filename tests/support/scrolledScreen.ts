import { act, screen } from '@testing-library/react-native';

import { withLateSharedValues } from './lateSharedValues';
import { mount, takeEvents } from './layout/display';
import { getScroller, isUnseen } from './layout/frames';
import { getHost, getWords } from './layout/hosts';
import { layOut } from './layout/layOut';

const MOST_ROUNDS = 60;

/** Every box that shows, with its top in the scroll view's content. */
const flatten = (box, above = 0) => {
  const top = above + box.layout.y;
  const inner = box.children.flatMap((child) => flatten(child, top));
  return isUnseen(box) ? [] : [{ box, top, inner }, ...inner];
};

/** A photo or a week's close by its test id, and a text by its words. */
const getName = ({ host }) => {
  if (host.type === 'Text') return getWords(host);
  return /^reader-(photo|close)/.test(host.props.testID) ? host.props.testID : undefined;
};

/** One of the app's scroll views, after `holdPhone`, with the timing of its events in the test's hands. */
export class ScrolledScreen {
  readonly native;
  private items = [];

  constructor(readonly element) {
    this.native = getScroller(getHost(element));
  }

  static async find(testID) {
    const view = new ScrolledScreen(await screen.findByTestId(testID));
    await view.settle();
    return view;
  }

  /** What the phone shows, from the top of the view. */
  get inView() {
    const { viewHeight } = this.native.mounted;
    return this.drawn.filter(({ top, bottom }) => bottom > 0 && top < viewHeight);
  }

  get drawn() {
    const { offset } = this.native;
    return this.items
      .map(({ top, height, ...item }) => ({
        ...item,
        top: top - offset,
        bottom: top + height - offset
      }))
      .sort((a, b) => a.top - b.top);
  }

  /** Sends JavaScript the layout and scroll events that are due. Returns whether there were any. */
  async deliver(order = ['layouts', 'scrolls']) {
    const due = takeEvents();
    const events = order.flatMap((kind) => due[kind]);
    await withLateSharedValues(() => act(async () => events.forEach((send) => send())));
    return events.length > 0;
  }

  /** Puts what React has committed on the screen. */
  mount() {
    mount();
    const [content] = layOut().byHost.get(getHost(this.element)).children;
    this.items = flatten(content).flatMap(({ box, top, inner }) => {
      const name = getName(box);
      const isSharp = inner.some((part) => part.box.host.props.testID === 'picture-full');
      return name ? [{ name, id: box.host, top, height: box.layout.height, isSharp }] : [];
    });
  }

  /** Runs until nothing more happens, also once the database has answered. */
  async settle(afterMount = () => undefined) {
    for (let [quiet, rounds] = [0, 0]; quiet < 2; rounds++) {
      if (rounds > MOST_ROUNDS) throw new Error('The scroll view never comes to rest');
      const wasBusy = await this.deliver();
      this.mount();
      afterMount();
      quiet = wasBusy || this.native.events.length > 0 ? 0 : quiet + 1;
      await act(() => new Promise((resolve) => setTimeout(resolve)));
    }
  }

  /** Lifts the finger, or ends the fling. */
  async release() {
    await this.deliver();
    await act(async () => this.element.props.onMomentumScrollEnd?.());
  }
}
