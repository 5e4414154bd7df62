import { useRef } from 'react';

import { useChoices } from '../../../State/Setup/useChoices';
import { useTexts } from '../../../Translations/useTexts';

// Keeps the row that was tapped in view.
const ROOM_ABOVE = 80;

/**
 * The More choices row. It is the last on its page, so what it unfolds is
 * scrolled into view.
 * @returns `{isOpen, row}`, the page's `scroller`, and `onLayout` for what unfolds
 */
export function useFold() {
  const { t } = useTexts();
  const [{ isOpen = false }, setFold] = useChoices('setupFold');
  const ref = useRef(null);
  const isUnfolding = useRef(false);

  function toggle() {
    isUnfolding.current = !isOpen;
    setFold({ isOpen: !isOpen });
  }

  function onLayout({ nativeEvent }) {
    if (isUnfolding.current) {
      isUnfolding.current = false;
      ref.current.scrollTo({ y: nativeEvent.layout.y - ROOM_ABOVE });
    }
  }

  const row = {
    kind: 'link',
    label: t('setup.more'),
    color: 'accent',
    isExpanded: isOpen,
    trailingIcon: isOpen ? 'chevron-up' : 'chevron-down',
    onPress: toggle,
  };
  return { isOpen, row, scroller: { ref }, onLayout };
}
