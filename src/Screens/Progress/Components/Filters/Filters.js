import { StyleSheet, View } from 'react-native';

import Rows from '../../../../Components/Rows';
import Segments from '../../../../Components/Segments';
import { PERIOD_DAYS } from '../../../../Model/Statistics/periods';
import { useTexts } from '../../../../Translations/useTexts';

const TYPES = [null, 'scale', 'random', 'piece', 'orchestra'];

const styles = StyleSheet.create({ filters: { gap: 8 } });

/** The period and the type of exercise; a null type is all of them. */
export default function Filters({ filter, onChange }) {
  const { t } = useTexts();
  return (
    <View style={styles.filters}>
      <Segments
        label={t('progress.period')}
        options={Object.keys(PERIOD_DAYS).map((value) => ({
          value,
          label: t(`progress.periods.${value}`),
        }))}
        value={filter.period}
        onChange={(period) => onChange({ ...filter, period })}
      />
      <Rows
        rows={[
          {
            kind: 'picker',
            label: t('progress.type'),
            options: TYPES.map((value) => ({
              value,
              label: t(value ? `home.modes.${value}` : 'progress.allTypes'),
            })),
            value: filter.type,
            onChange: (type) => onChange({ ...filter, type }),
          },
        ]}
      />
    </View>
  );
}
