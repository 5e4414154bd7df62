import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layoutScore } from '../../Model/Notation/layoutScore';
import { themedStyles } from '../../Theme';
import MovingLine from './Components/MovingLine';
import { describeTarget } from './utils/describeStaff';
import { useSize } from './utils/useSize';

const useStyles = themedStyles((colors) => ({
  staff: {
    backgroundColor: colors.surface,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  fill: { flex: 1 },
}));

/**
 * A session's music, moving past a play line.
 *
 * @param {object} props.plan
 * @param {object} [props.position] A shared value of plan ms. With waiting
 *   pacing it is not read, and the staff follows the target.
 * @param {number|null} props.targetIndex The note to highlight.
 * @param {{verdict: string}[]} props.verdicts By note index, with holes.
 * @param {number} [props.height] In points. Without it, fills its parent.
 */
function ScrollingStaff({ plan, position, targetIndex, verdicts, height }) {
  const styles = useStyles();
  const { t, i18n } = useTranslation();
  const [size, onLayout] = useSize();
  const layout = useMemo(() => layoutScore(plan.score), [plan]);
  return (
    <View
      accessible
      role="img"
      aria-label={describeTarget(plan, targetIndex, t, i18n.language)}
      style={[styles.staff, height ? { height } : styles.fill]}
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
