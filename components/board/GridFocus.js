import { Platform, TVFocusGuideView, View } from 'react-native';

/**
 * The grid as one stop for the focus. A TV keeps its focus here while the cursor can move, as `canMove(direction)`
 * says. On Android the key listener takes the system's focus while the grid is in use, so losing it means nothing.
 */
export function GridFocus({ ref, canMove, onFocus, onBlur, style, children }) {
  if (!Platform.isTV) {
    return (
      <View ref={ref} collapsable={false} focusable importantForAccessibility="no" onFocus={onFocus} style={style}>
        {children}
      </View>
    );
  }
  return (
    <TVFocusGuideView
      trapFocusUp={canMove('up')}
      trapFocusRight={canMove('right')}
      trapFocusDown={canMove('down')}
      trapFocusLeft={canMove('left')}
      style={style}
    >
      <View
        ref={ref}
        focusable
        isTVSelectable
        hasTVPreferredFocus
        onFocus={onFocus}
        onBlur={onBlur}
        style={{ flex: 1 }}
      >
        {children}
      </View>
    </TVFocusGuideView>
  );
}
