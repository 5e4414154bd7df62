import { StyleSheet, View } from 'react-native';

import { usePlan } from '../../State/Session/usePlan';
import { GUTTER } from '../../Theme';
import { useTexts } from '../../Translations/useTexts';
import BelowFold from '../BelowFold';
import Page from '../Page';
import Rows from '../Rows';
import StartButton, { useRepeatRow } from '../StartButton';
import Preview from './Components/Preview';
import { useFold } from './utils/useFold';

const styles = StyleSheet.create({ folded: { gap: GUTTER } });

function rowsOf(groups) {
  return groups.map((group, index) => <Rows key={index} {...group} />);
}

/**
 * The frame of the scale and random-note setup screens: the exercise in
 * notation, the form under it, and Start pinned at the bottom. What a beginner
 * doesn't need is folded away, and stays open once a player has opened it.
 *
 * @param {object} props.exercise The same object until a choice changes.
 * @param {object} props.options What each limited field offers.
 * @param {(change: object) => void} props.choose
 * @param {(form: object) => object[]} props.groupsOf Describes the form's groups
 *   of rows; see utils/sharedRows.js.
 * @param {(form: object) => object[]} props.foldedGroupsOf The folded ones.
 * @param {object} [props.lastRow] Stands just above the fold.
 */
export default function ExerciseSetup({
  exercise,
  options,
  choose,
  groupsOf,
  foldedGroupsOf,
  lastRow,
}) {
  const { t, language } = useTexts();
  const { plan } = usePlan(exercise);
  const { instrument, params } = exercise;
  const form = { instrument, params, options, choose, t, language };
  const fold = useFold();
  const repeatRow = useRepeatRow();
  const [first, ...rest] = rowsOf([
    ...groupsOf(form),
    { rows: [lastRow, fold.row] },
  ]);

  return (
    <Page
      scroller={fold.scroller}
      footer={<StartButton exercise={exercise} plan={plan} />}
    >
      <Preview plan={plan} />
      {first}
      <BelowFold>
        {rest}
        {fold.isOpen && (
          <View style={styles.folded} onLayout={fold.onLayout}>
            {rowsOf([...foldedGroupsOf(form), { rows: [repeatRow] }])}
          </View>
        )}
      </BelowFold>
    </Page>
  );
}
