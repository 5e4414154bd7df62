import { memo, useContext } from 'react';
import { View } from 'react-native';
import { useRecoilValue } from 'recoil';

import Icon from '../../../../Components/Icon';
import Label from '../../../../Components/Label';
import VerdictMark, { verdictColor } from '../../../../Components/VerdictMark';
import { isOpening } from '../../../../State/Session/createSession';
import { beatState } from '../../../../State/Session/useSession';
import { themedStyles, useTheme } from '../../../../Theme';
import { useTexts } from '../../../../Translations/useTexts';
import { describeResult } from '../../utils/describeResult';
import { describeStatus, verdictToShow } from '../../utils/describeStatus';
import { SessionContext } from '../../utils/sessionContext';

const MARK_SIZE = 48;

const useStyles = themedStyles((colors) => ({
  // Tall enough for two lines of detail, so that the staff never changes size.
  line: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    minHeight: 76,
    paddingHorizontal: 12,
  },
  mark: {
    alignItems: 'center',
    height: MARK_SIZE,
    justifyContent: 'center',
    width: MARK_SIZE,
  },
  count: { backgroundColor: colors.accent, borderRadius: MARK_SIZE / 2 },
  number: { fontSize: 32 },
  words: { flex: 1 },
}));

function Count() {
  const styles = useStyles();
  const now = useRecoilValue(beatState);
  return (
    <View style={[styles.mark, styles.count]}>
      <Label
        variant="display"
        color="onAccent"
        allowFontScaling={false}
        style={styles.number}
      >
        {now ? now.beat + 1 : '…'}
      </Label>
    </View>
  );
}

function Mark({ verdict, isCounting }) {
  if (verdict) {
    return <VerdictMark verdict={verdict} size={MARK_SIZE - 6} />;
  }
  return isCounting ? (
    <Count />
  ) : (
    <Icon name="musical-note" size={MARK_SIZE - 12} />
  );
}

const Line = memo(function Line({ verdict, isCounting, title, detail }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible style={styles.line}>
      <View style={styles.mark}>
        <Mark verdict={verdict} isCounting={isCounting} />
      </View>
      <View style={styles.words}>
        <Label
          variant="title"
          maxFontSizeMultiplier={1.2}
          style={verdict && { color: verdictColor(verdict, colors) }}
        >
          {title}
        </Label>
        {detail && <Label maxFontSizeMultiplier={1.3}>{detail}</Label>}
      </View>
    </View>
  );
});

/**
 * The count-in, then the latest verdict. It is no live region: a screen
 * reader's voice would be scored as the player.
 */
export default function Status() {
  const { t, format } = useTexts();
  const session = useContext(SessionContext);
  const { plan, phase } = session;
  const result = verdictToShow(session);
  return result ? (
    <Line
      verdict={result.verdict}
      {...describeResult(result, session, t, format)}
    />
  ) : (
    <Line
      isCounting={
        plan.pacing !== 'waiting' && (phase === 'countIn' || isOpening(phase))
      }
      {...describeStatus(session, t, format)}
    />
  );
}
