import { StyleSheet } from 'react-native';

import Button from '../../Components/Button';
import Notice from '../../Components/Notice';
import Page from '../../Components/Page';
import Spinner from '../../Components/Spinner';
import { linesFor } from '../../Model/Pieces/lines';
import { isBundled } from '../../Model/Pieces/readBundledPiece';
import { usePiece } from '../../State/Pieces/library';
import { isLocked } from '../../State/Pieces/loadPiece';
import { useIsPro } from '../../State/Pro';
import { useSetting } from '../../State/settings';
import { useTexts } from '../../Translations/useTexts';
import PieceForm from './Components/PieceForm';

const styles = StyleSheet.create({ spinner: { flex: 1 } });

/** Opens a piece and shows its form, or says why it can't be played. */
export default function PieceSetup({ navigation, route }) {
  const { t } = useTexts();
  const { pieceId, orchestra } = route.params;
  const instrument = useSetting('instrument');
  const isPro = useIsPro();
  const { data: piece, isPending, isError, refetch } = usePiece(pieceId);

  function notice(name, icon, label, onPress) {
    return (
      <Page>
        <Notice
          icon={icon}
          title={t(`pieces.${name}.title`)}
          message={t(`pieces.${name}.message`)}
        >
          <Button label={t(label)} onPress={() => onPress()} />
        </Notice>
      </Page>
    );
  }

  if (isPending) {
    // A bundled piece is read before a spinner would have turned once.
    return isBundled(pieceId) ? null : (
      <Page>
        <Spinner label={t('pieces.opening')} style={styles.spinner} />
      </Page>
    );
  }
  if (isError) {
    return notice('notOpened', 'alert-circle-outline', 'common.retry', refetch);
  }
  const backToLibrary = ['pieces.toLibrary', navigation.goBack];
  if (!piece) {
    return notice('pieceDeleted', 'trash-outline', ...backToLibrary);
  }
  if (isLocked(piece, isPro)) {
    return notice('pieceLocked', 'lock-closed-outline', 'pieces.seePro', () =>
      navigation.navigate('Paywall'),
    );
  }
  if (linesFor(piece, instrument).length === 0) {
    return notice('noPart', 'musical-notes-outline', ...backToLibrary);
  }
  return (
    <PieceForm
      key={`${pieceId} ${instrument}`}
      piece={piece}
      type={orchestra ? 'orchestra' : 'piece'}
    />
  );
}
