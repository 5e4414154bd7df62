import { HeaderHeightContext } from '@react-navigation/elements';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MAX_CONTENT_WIDTH, themedStyles } from '../../Theme';
import { FieldChecksContext } from './fieldChecks';

const useStyles = themedStyles((colors) => ({
  page: { backgroundColor: colors.background, flex: 1 },
  fill: { flex: 1 },
  column: { alignSelf: 'center', maxWidth: MAX_CONTENT_WIDTH, width: '100%' },
  content: { flexGrow: 1, gap: GUTTER, padding: GUTTER },
  footerBar: { borderColor: colors.separator, borderTopWidth: 1 },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 8 },
}));

/**
 * The frame of a screen: clear of the system's bars and the keyboard, with
 * its content scrolling above a pinned footer.
 * @param {React.ReactNode} [props.footer] The main action.
 * @param {boolean} [props.scrolls] False for content that lays itself out.
 * @param {boolean} [props.isText] Has no control by which a keyboard could
 *   scroll it, so takes the focus itself.
 * @param {object} [props.scroller] Props for its `ScrollView`, such as a `ref`.
 */
export default function Page({
  children,
  footer,
  scrolls = true,
  isText,
  scroller,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [fieldChecks] = useState(() => new Set());
  const clearance = {
    paddingTop: Math.max(0, insets.top - headerHeight),
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.page}
    >
      <FieldChecksContext value={fieldChecks}>
        <View style={[styles.fill, clearance]}>
          {scrolls ? (
            <ScrollView
              {...scroller}
              contentContainerStyle={[styles.column, styles.content]}
              keyboardDismissMode="interactive"
              keyboardShouldPersistTaps="handled"
              tabIndex={isText ? 0 : undefined}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer && (
            <View style={styles.footerBar}>
              <View style={[styles.column, styles.footer]}>{footer}</View>
            </View>
          )}
        </View>
      </FieldChecksContext>
    </KeyboardAvoidingView>
  );
}
