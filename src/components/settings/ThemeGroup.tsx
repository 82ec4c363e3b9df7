import { useAtom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { hasIconFailedAtom } from '@/atoms/hasIconFailedAtom';
import { themeNameAtom } from '@/atoms/settingAtoms';
import Tappable from '@/components/buttons/Tappable';
import Glyph from '@/components/icons/Glyph';
import AppText from '@/components/text/AppText';
import ErrorNote from '@/components/text/ErrorNote';
import RowGroup from '@/components/views/RowGroup';
import { THEME_NAMES, THEMES } from '@/lib/constants/themes';
import { WORDING } from '@/lib/constants/wording';
import { useServices } from '@/providers/ServicesProvider';

import ThemePreview from './parts/ThemePreview';

const words = WORDING.settings;

const ThemeGroup = (): ReactElement => {
  const { appIcon } = useServices().device;
  const [chosen, setChosen] = useAtom(themeNameAtom);
  const hasIconFailed = useAtomValue(hasIconFailedAtom);

  return (
    <>
      <View role="radiogroup" aria-label={words.theme}>
        <RowGroup>
          {THEME_NAMES.map((name) => (
            <Tappable
              key={name}
              testID={`theme-${name}`}
              role="radio"
              aria-label={words.themes[name]}
              aria-checked={name === chosen}
              className="flex-row items-center gap-3 px-4 py-2"
              onPress={() => setChosen(name)}
            >
              <ThemePreview theme={THEMES[name]} />
              <AppText variant={name === chosen ? 'strong' : 'body'} className="flex-1">
                {words.themes[name]}
              </AppText>
              {name === chosen && <Glyph name="check" color="accent" />}
            </Tappable>
          ))}
        </RowGroup>
      </View>
      {hasIconFailed ? (
        <ErrorNote message={words.iconFailed} />
      ) : (
        <AppText variant="note" className="px-4">
          {words.iconNotes[appIcon.changes]}
        </AppText>
      )}
    </>
  );
};

export default ThemeGroup;
