import Rows from '../../../../Components/Rows';
import TextField from '../../../../Components/TextField';
import { INSTRUMENTS } from '../../../../Model/Instruments/instruments';
import { themedStyles } from '../../../../Theme';
import { useTexts } from '../../../../Translations/useTexts';

const useStyles = themedStyles((colors) => ({
  search: { backgroundColor: colors.surface },
}));

/** The search field and the instrument filter, where null means all. */
export default function LibraryFilter({ search, instrument, onChange }) {
  const { t } = useTexts();
  const styles = useStyles();
  const options = [
    { value: null, label: t('pieces.allInstruments') },
    ...Object.keys(INSTRUMENTS).map((value) => ({
      value,
      label: t(`common.instruments.${value}`),
    })),
  ];
  return (
    <>
      <TextField
        autoCapitalize="none"
        clearButtonMode="while-editing"
        label={t('pieces.search')}
        placeholder={t('pieces.search')}
        returnKeyType="search"
        style={styles.search}
        value={search}
        onChangeText={(text) => onChange({ search: text })}
      />
      <Rows
        rows={[
          {
            kind: 'picker',
            label: t('pieces.instrument'),
            options,
            value: instrument,
            onChange: (value) => onChange({ instrument: value }),
          },
        ]}
      />
    </>
  );
}
