import { act, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { withLateSharedValues } from './lateSharedValues';
import { NativeScroller } from './nativeScroller';

const getHosts = (element) =>
  element.children.flatMap((child) => {
    if (typeof child === 'string') return [];
    return typeof child.type === 'string' ? [child] : getHosts(child);
  });

const getText = (element) =>
  typeof element === 'string' ? element : element.children.map(getText).join('');

// Narrower than the app guesses, so that no guess is right by chance.
const measureText = (text, { fontSize = 14, lineHeight = 20 }, width) =>
  lineHeight *
  text
    .split('\n')
    .reduce((lines, line) => lines + Math.ceil(((line.length || 1) * fontSize * 0.53) / width), 0);

/** Stacks views, or places them by `top`. Classes give no styles here, so they add nothing. */
const layOut = (element, width) => {
  const style = StyleSheet.flatten(element.props.style) ?? {};
  const box = { element, style, top: style.top ?? 0, height: 0, children: [] };
  if (element.type === 'Text')
    return { ...box, height: measureText(getText(element), style, Math.min(width, 608) - 48) };
  for (const host of getHosts(element)) {
    const child = layOut(host, width);
    box.children.push(child);
    if (child.style.position === 'absolute') continue;
    child.top = box.height;
    box.height += child.height;
  }
  return { ...box, height: style.height ?? box.height };
};

const flatten = (box, above = 0) => {
  const top = above + box.top;
  if (box.style.opacity === 0) return [{ ...box, top, isHidden: true }];
  return [{ ...box, top }, ...box.children.flatMap((child) => flatten(child, top))];
};

/** A photo or a week's close by its test id, and a text by its words. */
const getName = ({ element }) => {
  if (element.type === 'Text') return getText(element);
  return /^reader-(photo|close)/.test(element.props.testID) ? element.props.testID : undefined;
};

const views = new WeakMap();

/** Lays out one of the app's scroll views with real heights, and runs it as a phone would. */
export class ScrolledScreen {
  readonly native = new NativeScroller();
  private items = [];
  private readonly sizes = new WeakMap();

  constructor(readonly element) {}

  static async find(testID) {
    const element = await screen.findByTestId(testID);
    const view = views.get(element) ?? new ScrolledScreen(element);
    views.set(element, view);
    await view.settle();
    return view;
  }

  /** What the phone shows, from the top of the view. */
  get inView() {
    return this.drawn.filter(({ top, bottom }) => bottom > 0 && top < this.viewHeight);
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

  private get viewHeight() {
    return Dimensions.get('window').height - 47;
  }

  private layOutContent() {
    return layOut(getHosts(this.element)[0], Dimensions.get('window').width);
  }

  /** Sends JavaScript the layout and scroll events that are due. Returns whether there were any. */
  async deliver() {
    const boxes = [
      { element: this.element, height: this.viewHeight },
      ...flatten(this.layOutContent())
    ];
    const { width } = Dimensions.get('window');
    const resized = boxes.filter(
      ({ element, height }) =>
        element.props.onLayout && this.sizes.get(element) !== `${width} ${height}`
    );
    const scrolls = this.native.events.splice(0);
    const send = async () => {
      for (const { element, height } of resized) {
        this.sizes.set(element, `${width} ${height}`);
        element.props.onLayout({ nativeEvent: { layout: { width, height } } });
      }
      for (const { offset, contentHeight, viewHeight, time } of scrolls) {
        this.element.props.onScroll({
          timeStamp: time,
          nativeEvent: {
            contentOffset: { y: offset },
            contentSize: { height: contentHeight },
            layoutMeasurement: { height: viewHeight }
          }
        });
      }
    };
    await withLateSharedValues(() => act(send));
    return resized.length + scrolls.length > 0;
  }

  /** Puts what React has committed on the screen. */
  mount() {
    const content = this.layOutContent();
    this.items = flatten(content).flatMap((box) => {
      const name = !box.isHidden && getName(box);
      const isSharp = () =>
        flatten(box).some(({ element }) => element.props.testID === 'picture-full');
      return name
        ? [{ name, id: box.element, top: box.top, height: box.height, isSharp: isSharp() }]
        : [];
    });
    this.native.mount({
      props: this.element.props,
      viewHeight: this.viewHeight,
      contentHeight: content.height,
      children: content.children.map(({ element, top, height }) => ({ id: element, top, height }))
    });
  }

  /** Runs until nothing more happens, also once the database has answered. */
  async settle(afterMount = () => undefined) {
    for (let quiet = 0; quiet < 2;) {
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
