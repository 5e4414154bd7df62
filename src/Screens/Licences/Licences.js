import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import Dialog from '../../Components/Dialog';
import Label from '../../Components/Label';
import Page from '../../Components/Page';
import Rows from '../../Components/Rows';
import Segments from '../../Components/Segments';
import { PIECE_CREDITS } from '../../Model/Pieces/credits.generated';
import software from './licences.generated.json';

// Of the screen's height, which leaves the title and Close in view.
const NOTICE_SHARE = 0.45;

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
  const { height } = useWindowDimensions();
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
          closeLabel={t('common.close')}
          onClose={() => setOpened(null)}
        >
          <ScrollView
            nestedScrollEnabled
            tabIndex={0}
            style={{ maxHeight: NOTICE_SHARE * height }}
          >
            <Label color="secondaryText">{opened.notice}</Label>
          </ScrollView>
        </Dialog>
      )}
    </Page>
  );
}
