// The app chooses its language as it loads, so a test file imports this before the app.
import { getLocales } from 'expo-localization';

getLocales.mockReturnValue([{ languageTag: 'ko-KR' }, { languageTag: 'en-US' }]);
