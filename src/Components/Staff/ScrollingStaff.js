import { memo, useMemo } from 'react';
import { View } from 'react-native';

import { layoutScore } from '../../Model/Notation/layoutScore';
import { themedStyles } from '../../Theme';
import { useTexts } from '../../Translations/useTexts';
import { useSize } from '../useSize';
import MovingLine from './Components/MovingLine';
import { describeTarget } from './utils/describeStaff';

const useStyles = themedStyles((colors) => ({
  staff: {
    backgroundColor: colors.surface,
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
  },
}));

/**
 * A session's music, moving past a play line. It fills its parent.
 *
 * @param {object} props.plan
 * @param {object} [props.position] A shared value of plan ms. With waiting
 *   pacing it is not read, and the staff follows the target.
 * @param {number|null} props.targetIndex The note to highlight.
 * @param {{verdict: string}[]} props.verdicts By note index, with holes.
 */
function ScrollingStaff({ plan, position, targetIndex, verdicts }) {
  const styles = useStyles();
  const { t, language } = useTexts();
  const { size, ref, onLayout } = useSize();
  const layout = useMemo(() => layoutScore(plan.score), [plan]);
  return (
    <View
      ref={ref}
      accessible
      role="img"
      aria-label={describeTarget(plan, targetIndex, t, language)}
      style={styles.staff}
      onLayout={onLayout}
    >
      {size && (
        <MovingLine
          plan={plan}
          layout={layout}
          size={size}
          position={position}
          targetIndex={targetIndex}
          verdicts={verdicts}
        />
      )}
    </View>
  );
}

export default memo(ScrollingStaff);
