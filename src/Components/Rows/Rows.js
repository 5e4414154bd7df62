import { Fragment } from 'react';

import Card from '../Card';
import Section from '../Section';
import ChoiceRow from './ChoiceRow';
import LinkRow from './LinkRow';
import NumberRow from './NumberRow';
import PickerRow from './PickerRow';
import Separator from './Separator';
import TextRow from './TextRow';
import ToggleRow from './ToggleRow';

const ROW_KINDS = {
  choice: ChoiceRow,
  link: LinkRow,
  number: NumberRow,
  picker: PickerRow,
  switch: ToggleRow,
  text: TextRow,
};

/**
 * One group of a grouped list, described by data.
 * @param {object[]} props.rows Each has a `kind` and that kind's props, and an
 *   `id` if labels may repeat. Falsy entries are left out.
 */
export default function Rows({ title, note, rows }) {
  return (
    <Section title={title} note={note}>
      <Card flush>
        {rows.filter(Boolean).map(({ kind, id, ...props }, index) => {
          const Row = ROW_KINDS[kind];
          return (
            <Fragment key={id ?? props.label}>
              {index > 0 && <Separator />}
              <Row {...props} />
            </Fragment>
          );
        })}
      </Card>
    </Section>
  );
}
