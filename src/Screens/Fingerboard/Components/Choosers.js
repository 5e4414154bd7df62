import { useState } from 'react';
import { View } from 'react-native';

import Dialog from '../../../Components/Dialog';
import Label from '../../../Components/Label';
import Segments from '../../../Components/Segments';
import Touchable from '../../../Components/Touchable';
import { RADIUS, themedStyles } from '../../../Theme';

const useStyles = themedStyles((colors) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chooser: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS,
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    overflow: 'hidden',
    paddingHorizontal: 8,
  },
}));

function Chooser({ label, message, options, value, shown, perLine, onChange }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  function choose(next) {
    setIsOpen(false);
    onChange(next);
  }

  return (
    <>
      <Touchable style={styles.chooser} onPress={() => setIsOpen(true)}>
        <Label variant="caption" color="secondaryText">
          {label}
        </Label>
        <Label variant="caption" color="accent" bold>
          {shown ?? chosen.label}
        </Label>
      </Touchable>
      {isOpen && (
        <Dialog
          title={label}
          message={message}
          onClose={() => setIsOpen(false)}
        >
          <Segments {...{ label, options, value, perLine }} onChange={choose} />
        </Dialog>
      )}
    </>
  );
}

/**
 * Choices on one line, where a row each would push the neck off a small phone.
 * @param {object[]} props.choosers The props of `Segments` for each, the
 *   `message` to show above them, and any words `shown` in place of the choice.
 */
export default function Choosers({ choosers }) {
  return (
    <View style={useStyles().line}>
      {choosers.map((chooser) => (
        <Chooser key={chooser.label} {...chooser} />
      ))}
    </View>
  );
}
