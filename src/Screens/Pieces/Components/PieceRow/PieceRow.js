import { memo } from 'react';

import CardSlice from '../../../../Components/CardSlice';
import Icon from '../../../../Components/Icon';
import TextRow from '../../../../Components/Rows/TextRow';
import Touchable from '../../../../Components/Touchable';
import { useTexts } from '../../../../Translations/useTexts';

/**
 * One piece of the library, drawn as part of its group's card.
 * @param {?Function} props.onEdit For a long press; null on bundled pieces.
 */
function PieceRow({
  piece,
  bestScore,
  isLocked,
  isFirst,
  isLast,
  onOpen,
  onEdit,
}) {
  const { t, format } = useTexts();
  const facts = [
    t('pieces.difficulty', { level: piece.difficulty }),
    bestScore >= 0 && t('pieces.best', { score: format.percent(bestScore) }),
    isLocked && t('pieces.needsPro'),
  ];
  const lines = [piece.composer, facts.filter(Boolean).join(' · ')];
  const editing = onEdit && {
    accessibilityActions: [{ name: 'longpress', label: t('pieces.edit') }],
    onAccessibilityAction: () => onEdit(piece),
    onLongPress: () => onEdit(piece),
  };

  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <Touchable
        accessibilityHint={t(isLocked ? 'pieces.proHint' : 'pieces.openHint')}
        onPress={() => onOpen(piece)}
        {...editing}
      >
        <TextRow label={piece.title} detail={lines.filter(Boolean).join('\n')}>
          <Icon
            name={isLocked ? 'lock-closed' : 'chevron-forward'}
            size={18}
            color="muted"
          />
        </TextRow>
      </Touchable>
    </CardSlice>
  );
}

export default memo(PieceRow);
