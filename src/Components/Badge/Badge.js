import { themedStyles } from '../../Theme';
import Label from '../Label';

const useStyles = themedStyles((colors) => ({
  badge: {
    backgroundColor: colors.accent,
    borderRadius: 4,
    overflow: 'hidden',
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
}));

/** A short word on the accent colour, such as PRO. */
export default function Badge({ children }) {
  const styles = useStyles();
  return (
    <Label bold variant="caption" color="onAccent" style={styles.badge}>
      {children}
    </Label>
  );
}
