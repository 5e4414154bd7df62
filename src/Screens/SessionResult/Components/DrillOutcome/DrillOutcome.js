import { useTranslation } from 'react-i18next';

import AdviceCard from '../../../../Components/AdviceCard';
import { useFormat } from '../../../../Translations/useFormat';

const LOOKS = {
  better: { icon: 'checkmark-circle', color: 'inTune' },
  same: { icon: 'remove-circle-outline' },
  worse: { icon: 'alert-circle-outline', color: 'near' },
  tooFew: { icon: 'help-circle-outline' },
};

/** Whether a drill's notes improved. */
export default function DrillOutcome({ drill }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { change, focus, centsBefore, centsNow } = drill;
  return (
    <AdviceCard
      {...LOOKS[change]}
      title={t(`advice.drill.${change}`)}
      message={t(
        `advice.drill.${change === 'tooFew' ? 'unknown' : 'figures'}`,
        {
          notes: focus.map((spelling) => format.note(spelling)).join(', '),
          before: format.number(centsBefore, 1),
          now: format.number(centsNow, 1),
        },
      )}
    />
  );
}
