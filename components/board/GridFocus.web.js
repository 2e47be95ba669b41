import { View } from 'react-native';
import { FIRST_FOCUS } from '../focus';

/** The grid as one stop for the focus, with the cursor's cell as its active descendant. The cursor is its focus ring. */
export function GridFocus({ ref, label, activeId, cursor, onFocus, onBlur, style, children }) {
  return (
    <View
      ref={ref}
      role="grid"
      tabIndex={0}
      aria-label={label}
      aria-activedescendant={activeId}
      dataSet={{ ...FIRST_FOCUS.dataSet, cursor }}
      onFocus={onFocus}
      // The focus also leaves when the window does, or for nowhere. Neither is the player leaving the grid.
      onBlur={({ relatedTarget }) => relatedTarget && onBlur()}
      style={[style, { outlineStyle: 'none' }]}
    >
      {children}
    </View>
  );
}
