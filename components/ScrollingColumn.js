import { useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles, useTheme } from '../theme/index.js';
import { Icon } from './Icon.js';

const SCROLL_SHARES = { up: -0.6, down: 0.6 };

/**
 * A ScrollView that shows a chevron at its foot while more lies below, since a phone shows no scroll bar at rest. Its last
 * `padding` points do not count. `overFooter` puts the chevron on the footer's border, clear of the content. The `ref` has
 * `scrollOn('up' | 'down')`, which is false when there is no more that way.
 */
export function ScrollingColumn({ as: Scroller = ScrollView, padding = 24, overFooter, ref, ...props }) {
  const { colors } = useTheme();
  const scroller = useRef(null);
  const sizes = useRef({ window: Infinity, content: 0, scrolled: 0 });
  const [hasMore, setHasMore] = useState(false);
  function note(size) {
    const { window, content, scrolled } = Object.assign(sizes.current, size);
    setHasMore(content - scrolled - window > padding);
  }
  useImperativeHandle(ref, () => ({
    scrollOn(direction) {
      const { window, content, scrolled } = sizes.current;
      const end = content - window;
      if (direction === 'up' ? scrolled < 1 : end - scrolled < 1) return false;
      const y = Math.min(Math.max(scrolled + SCROLL_SHARES[direction] * window, 0), end);
      scroller.current.scrollTo({ y, animated: false });
      note({ scrolled: y });
      return true;
    },
  }));
  return (
    <View style={[styles.fill, overFooter && styles.raised]}>
      <Scroller
        ref={scroller}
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
          style={[
            styles.sign,
            overFooter && styles.onBorder,
            { backgroundColor: colors.raised, borderColor: colors.border },
          ]}
        >
          <Icon name="chevron-down" size={20} />
        </View>
      )}
    </View>
  );
}

const styles = createStyles({
  fill: { flex: 1 },
  raised: { zIndex: 1 },
  onBorder: { bottom: -10 },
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
