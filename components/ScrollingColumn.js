import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles, useTheme } from '../theme/index.js';
import { Icon } from './Icon.js';

/** A ScrollView that shows a chevron at its foot while more lies below, since a phone shows no scroll bar at rest. Its last `padding` points do not count. */
export function ScrollingColumn({ as: Scroller = ScrollView, padding = 24, ...props }) {
  const { colors } = useTheme();
  const sizes = useRef({ window: Infinity, content: 0, scrolled: 0 });
  const [hasMore, setHasMore] = useState(false);
  function note(size) {
    const { window, content, scrolled } = Object.assign(sizes.current, size);
    setHasMore(content - scrolled - window > padding);
  }
  return (
    <View style={styles.fill}>
      <Scroller
        onLayout={({ nativeEvent }) => note({ window: nativeEvent.layout.height })}
        onContentSizeChange={(width, content) => note({ content })}
        onScroll={({ nativeEvent }) => note({ scrolled: nativeEvent.contentOffset.y })}
        scrollEventThrottle={50}
        {...props}
      />
      {hasMore && (
        <View
          testID="more-below"
          aria-hidden
          style={[styles.sign, { backgroundColor: colors.raised, borderColor: colors.border }]}
        >
          <Icon name="chevron-down" size={20} />
        </View>
      )}
    </View>
  );
}

const styles = createStyles({
  fill: { flex: 1 },
  sign: {
    position: 'absolute',
    bottom: 2,
    alignSelf: 'center',
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: 12,
    pointerEvents: 'none',
  },
});
