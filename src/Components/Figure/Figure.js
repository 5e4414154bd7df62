import { View } from 'react-native';

import Label from '../Label';

/** A number under its name, read as one by screen readers. */
export default function Figure({ name, value, unit, style, children }) {
  return (
    <View accessible style={style}>
      <Label variant="caption" color="secondaryText">
        {name}
      </Label>
      <Label variant="title">
        {value}
        {Boolean(unit) && <Label color="secondaryText"> {unit}</Label>}
      </Label>
      {children}
    </View>
  );
}
