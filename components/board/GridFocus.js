import { Platform, Pressable, TVFocusGuideView, View } from 'react-native';
import { dispatchAction } from '../../hooks/actions/stack.js';

// Apple TV reports Select after the button under it has acted, so a Select heard everywhere would go on to mark the board.
const select = () => dispatchAction('select', 'remote');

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
      <Pressable
        ref={ref}
        accessible={false}
        onPress={select}
        hasTVPreferredFocus
        onFocus={onFocus}
        onBlur={onBlur}
        style={{ flex: 1 }}
      >
        {children}
      </Pressable>
    </TVFocusGuideView>
  );
}
