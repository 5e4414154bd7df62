import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../Model/Settings/limits';
import { useSetting, useUpdateSettings } from '../../State/settings';
import Rows from '../Rows';

/** The reference pitch and the tolerance, saved as they change. */
export default function TuningRows({ title }) {
  const { t } = useTranslation();
  const update = useUpdateSettings();
  return (
    <Rows
      title={title}
      rows={[
        {
          kind: 'number',
          label: t('settings.reference'),
          unit: t('common.units.hz'),
          limit: LIMITS.referenceHz,
          value: useSetting('referenceHz'),
          onChange: (referenceHz) => update({ referenceHz }),
        },
        {
          kind: 'number',
          label: t('settings.tolerance'),
          unit: `± ${t('common.units.cents')}`,
          limit: LIMITS.toleranceCents,
          value: useSetting('toleranceCents'),
          onChange: (toleranceCents) => update({ toleranceCents }),
        },
      ]}
    />
  );
}
