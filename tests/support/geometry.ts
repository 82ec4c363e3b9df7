import { ScrollView, View } from 'react-native';

// Nothing is laid out under Jest, so React Native's mocked views get the one method that they lack.
const getBoundingClientRect = () => ({ top: 0, left: 0, width: 0, height: 0 });

View.prototype.getBoundingClientRect = getBoundingClientRect;
ScrollView.prototype.getNativeScrollRef = () => ({ getBoundingClientRect });
