import Page from '../../Components/Page';
import Rows from '../../Components/Rows';
import StringCheck from '../../Components/StringCheck';
import TuningRows from '../../Components/TuningRows';
import { useChoices } from '../../State/Setup/useChoices';
import { useTexts } from '../../Translations/useTexts';

/** Guides the open strings into tune or, by a switch, measures any note. */
export default function Tuner() {
  const { t } = useTexts();
  const [{ isChromatic = false }, choose] = useChoices('tuner');
  const modeRow = {
    kind: 'switch',
    label: t('tuner.chromatic'),
    value: isChromatic,
    onChange: (value) => choose({ isChromatic: value }),
  };

  return (
    <Page>
      <StringCheck isChromatic={isChromatic}>
        <TuningRows />
        <Rows rows={[modeRow]} />
      </StringCheck>
    </Page>
  );
}
