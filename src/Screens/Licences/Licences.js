import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Dialog from '../../Components/Dialog';
import Page from '../../Components/Page';
import Rows from '../../Components/Rows';
import Segments from '../../Components/Segments';
import { PIECE_CREDITS } from '../../Model/Pieces/credits.generated';
import software from './licences.generated.json';

const GROUPS = {
  music: PIECE_CREDITS.map(({ title, composer, source, licence, changes }) => ({
    name: `${title} · ${composer}`,
    licence,
    notice: [source, licence, changes].filter(Boolean).join('\n\n'),
  })),
  ...software,
};

/** The sources of the pieces, and the notices of the font and the libraries. */
export default function Licences() {
  const { t } = useTranslation();
  const [group, setGroup] = useState('music');
  const [opened, setOpened] = useState(null);
  return (
    <Page>
      <Segments
        label={t('common.screens.Licences')}
        options={Object.keys(GROUPS).map((value) => ({
          value,
          label: t(`settings.licences.${value}`),
        }))}
        value={group}
        onChange={setGroup}
      />
      <Rows
        rows={GROUPS[group].map((entry) => ({
          kind: 'link',
          label: entry.name,
          detail: entry.licence,
          hint: t('settings.licences.hint'),
          onPress: () => setOpened(entry),
        }))}
      />
      {opened && (
        <Dialog
          title={opened.name}
          message={opened.notice}
          closeLabel={t('common.close')}
          onClose={() => setOpened(null)}
        />
      )}
    </Page>
  );
}
