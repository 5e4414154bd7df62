import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../Components/Button';
import Notice from '../../Components/Notice';
import Page from '../../Components/Page';
import Section from '../../Components/Section';
import { findPieces } from '../../Model/Pieces/findPieces';
import { useBestScores, useLibrary } from '../../State/Pieces/library';
import { isLocked } from '../../State/Pieces/loadPiece';
import { useIsPro } from '../../State/Pro';
import { useSetting } from '../../State/settings';
import { GUTTER, MAX_CONTENT_WIDTH } from '../../Theme';
import { useTexts } from '../../Translations/useTexts';
import EditDialog from './Components/EditDialog';
import ImportCard from './Components/ImportCard';
import LibraryFilter from './Components/LibraryFilter';
import PieceRow from './Components/PieceRow';

// A new import must come into view at the top, not push in above it.
const FOLLOW_THE_TOP = { disabled: true };

// About one row beyond the screen, in points. Each row costs time on opening.
const DRAW_DISTANCE = 80;

const styles = StyleSheet.create({
  list: {
    alignSelf: 'center',
    flex: 1,
    maxWidth: MAX_CONTENT_WIDTH,
    width: '100%',
  },
  content: { padding: GUTTER },
  header: { gap: 12 },
  group: { paddingBottom: 6, paddingTop: GUTTER },
});

function itemsOf(groups) {
  return groups.flatMap(({ group, pieces }) => [
    { id: group, group },
    ...pieces.map((piece, index) => ({
      id: piece.id,
      piece,
      isFirst: index === 0,
      isLast: index === pieces.length - 1,
    })),
  ]);
}

function Library({ navigation, route, ownInstrument }) {
  const { t } = useTexts();
  const ensembleOnly = Boolean(route.params?.ensemble);
  const isPro = useIsPro();
  const library = useLibrary();
  const bestScores = useBestScores();
  const [filter, setFilter] = useState({});
  const [edited, setEdited] = useState(null);
  const { search = '', instrument = ownInstrument } = filter;

  const items = useMemo(
    () =>
      itemsOf(
        findPieces(library.data ?? [], {
          search,
          instrument,
          ensembleOnly,
          groupName: (group) => t(`pieces.groups.${group}`),
        }),
      ),
    [ensembleOnly, instrument, library.data, search, t],
  );

  const open = useCallback(
    (piece) => {
      if (isLocked(piece, isPro)) {
        navigation.navigate('Paywall');
      } else {
        const params = { pieceId: piece.id, orchestra: ensembleOnly };
        navigation.navigate('PieceSetup', params);
      }
    },
    [ensembleOnly, isPro, navigation],
  );

  // Drawing the list before both have come would draw it again for each.
  if (library.isPending || bestScores.isPending) {
    return null;
  }

  function renderItem({ item: { group, piece, isFirst, isLast } }) {
    return group ? (
      <View style={styles.group}>
        <Section
          title={t(`pieces.groups.${group}`)}
          note={group === 'imported' && t('pieces.holdToEdit')}
        />
      </View>
    ) : (
      <PieceRow
        piece={piece}
        bestScore={bestScores.data?.[piece.id]}
        isLocked={isLocked(piece, isPro)}
        isFirst={isFirst}
        isLast={isLast}
        onOpen={open}
        onEdit={piece.source === 'imported' ? setEdited : null}
      />
    );
  }

  const empty = library.isError ? (
    <Notice icon="alert-circle-outline" title={t('pieces.libraryFailed')}>
      <Button label={t('common.retry')} onPress={() => library.refetch()} />
    </Notice>
  ) : (
    <Notice icon="search" title={t('pieces.noMatch')}>
      <Button
        label={t('pieces.showAll')}
        onPress={() => setFilter({ instrument: null })}
      />
    </Notice>
  );

  return (
    <Page scrolls={false}>
      <View style={styles.list}>
        <FlashList
          data={items}
          contentContainerStyle={styles.content}
          drawDistance={DRAW_DISTANCE}
          getItemType={({ group }) => (group ? 'group' : 'piece')}
          keyExtractor={({ id }) => id}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={FOLLOW_THE_TOP}
          renderItem={renderItem}
          ListEmptyComponent={empty}
          ListHeaderComponent={
            <View style={styles.header}>
              <LibraryFilter
                search={search}
                instrument={instrument}
                onChange={(change) => setFilter({ ...filter, ...change })}
              />
              {!ensembleOnly && <ImportCard onImported={() => setFilter({})} />}
            </View>
          }
        />
      </View>
      {edited && <EditDialog piece={edited} onClose={() => setEdited(null)} />}
    </Page>
  );
}

/** The library. With the `ensemble` param it is Orchestra mode's. */
export default function Pieces(props) {
  const instrument = useSetting('instrument');
  // One pupil's search and filter would hide the next one's pieces.
  return <Library key={instrument} ownInstrument={instrument} {...props} />;
}
