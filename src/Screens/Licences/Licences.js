import { memo, useState } from 'react';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import CardSlice from '../../Components/CardSlice';
import Dialog from '../../Components/Dialog';
import Label from '../../Components/Label';
import Page from '../../Components/Page';
import LinkRow from '../../Components/Rows/LinkRow';
import Segments from '../../Components/Segments';
import { PIECE_CREDITS } from '../../Model/Pieces/credits.generated';
import { GUTTER, MAX_CONTENT_WIDTH } from '../../Theme';
import { useTexts } from '../../Translations/useTexts';
import software from './licences.generated.json';

// Of the screen's height, which leaves the title and Close in view.
const NOTICE_SHARE = 0.45;
// The rows within half a screen of those in view are drawn.
const SCREENS_DRAWN = 2;

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    flex: 1,
    maxWidth: MAX_CONTENT_WIDTH,
    width: '100%',
  },
  groups: { padding: GUTTER },
  rows: { paddingBottom: GUTTER, paddingHorizontal: GUTTER },
});

const GROUPS = {
  music: PIECE_CREDITS.map(({ title, composer, source, licence, changes }) => ({
    name: `${title} · ${composer}`,
    licence,
    notice: [source, licence, changes].filter(Boolean).join('\n\n'),
  })),
  ...software,
};

const Entry = memo(function Entry({ entry, isFirst, isLast, onOpen }) {
  const { t } = useTexts();
  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <LinkRow
        label={entry.name}
        detail={entry.licence}
        hint={t('settings.licences.hint')}
        onPress={() => onOpen(entry)}
      />
    </CardSlice>
  );
});

/** The sources of the pieces, and the notices of the font and the libraries. */
export default function Licences() {
  const { t } = useTexts();
  const [group, setGroup] = useState('music');
  const [opened, setOpened] = useState(null);
  const { height } = useWindowDimensions();
  const entries = GROUPS[group];

  function renderItem({ item, index }) {
    return (
      <Entry
        entry={item}
        isFirst={index === 0}
        isLast={index === entries.length - 1}
        onOpen={setOpened}
      />
    );
  }

  return (
    <Page scrolls={false}>
      <View style={styles.column}>
        <View style={styles.groups}>
          <Segments
            label={t('common.screens.Licences')}
            options={Object.keys(GROUPS).map((value) => ({
              value,
              label: t(`settings.licences.${value}`),
            }))}
            value={group}
            onChange={setGroup}
          />
        </View>
        <FlatList
          key={group}
          data={entries}
          contentContainerStyle={styles.rows}
          windowSize={SCREENS_DRAWN}
          renderItem={renderItem}
        />
      </View>
      {opened && (
        <Dialog
          title={opened.name}
          closeLabel={t('common.close')}
          onClose={() => setOpened(null)}
        >
          <ScrollView
            nestedScrollEnabled
            tabIndex={0}
            style={{ maxHeight: NOTICE_SHARE * height }}
          >
            <Label color="secondaryText">{opened.notice}</Label>
          </ScrollView>
        </Dialog>
      )}
    </Page>
  );
}
