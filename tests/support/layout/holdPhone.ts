import '../geometry';
import 'react-native-css-interop/dist/runtime/components';

import { act } from '@testing-library/react-native';
import {
  Dimensions,
  Keyboard,
  NativeModules,
  Platform,
  ScrollView,
  TextInput,
  View
} from 'react-native';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

import { mountScroller } from './display';
import { getAncestors, getAxis, getFrame, getScroller } from './frames';
import { getHost } from './hosts';
import { keyboard, moveFocus } from './keyboard';
import { layOut } from './layOut';
import { held, PRESETS_PHONE } from './phones';

const NOWHERE = { x: 0, y: 0, width: 0, height: 0 };

const getBox = (ref) => layOut().byHost.get(getHost(ref));

const scroll = (ref, getOffset) => {
  const box = getBox(ref);
  if (!box) return;
  mountScroller(box);
  const scroller = getScroller(box.host);
  scroller.scrollBy(getOffset(getAxis(box)[0]) - scroller.offset);
};

// What a ref can ask of its native view. React Native's mocks leave these empty.
const VIEW_METHODS = {
  getBoundingClientRect() {
    const box = getBox(this);
    const frame = box ? getFrame(box) : NOWHERE;
    return {
      ...frame,
      left: frame.x,
      top: frame.y,
      right: frame.x + frame.width,
      bottom: frame.y + frame.height
    };
  },
  measureLayout(outer, onMeasure) {
    const box = getBox(this);
    if (!box) return;
    const chain = [box, ...getAncestors(box)];
    const within = chain.slice(0, chain.indexOf(getBox(outer)));
    const [x, y] = ['x', 'y'].map((axis) =>
      within.reduce((sum, { layout }) => sum + layout[axis], 0)
    );
    onMeasure(x, y, box.layout.width, box.layout.height);
  }
};
Object.assign(View.prototype, VIEW_METHODS);
Object.assign(ScrollView.prototype, VIEW_METHODS, {
  getNativeScrollRef() {
    return this;
  },
  scrollTo(place) {
    scroll(this, (axis) => place[axis] ?? 0);
  },
  scrollToEnd() {
    scroll(this, () => Infinity);
  }
});
Object.assign(TextInput.prototype, {
  focus() {
    moveFocus(getHost(this));
  },
  blur() {
    if (this.isFocused()) moveFocus(null);
  },
  isFocused() {
    return keyboard.field === getHost(this);
  }
});
Keyboard.dismiss = () => moveFocus(null);

// A native animation tells JavaScript where it ended, which the mock leaves out.
NativeModules.NativeAnimatedModule.startAnimatingNode.mockImplementation(
  (_id, _tag, { toValue }, onEnd) => setTimeout(() => onEnd({ finished: true, value: toValue }))
);

injectData(JSON.parse(globalThis.layoutTools.compileClasses(Platform.OS)));

/** Changes the window while the app runs, as a rotation or a new text size does. */
export const changeWindow = (change) => {
  const window = { ...Dimensions.get('window'), ...change };
  act(() => Dimensions.set({ window, screen: window }));
};

/** From here on the app has its classes' styles, and Yoga lays it out as on this phone. */
export const holdPhone = (phone = PRESETS_PHONE) => {
  Object.assign(held, { phone, isLaidOut: true });
  changeWindow(phone.window);
};
