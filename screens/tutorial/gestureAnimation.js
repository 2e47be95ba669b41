import Color from 'color';

const RATE = 30;
const FINGER_DOWN = 12;
const FRAMES_A_POINT = 16;
const LIFT = 14;
const REST = 12;

const fixed = (value) => ({ a: 0, k: value });
const keyed = (...frames) => ({
  a: 1,
  k: frames.map(([t, value]) => ({ t, s: [value].flat(), o: { x: 0.3, y: 0.1 }, i: { x: 0.6, y: 0.9 } })),
});

const timingOf = (path) => {
  const arrives = FINGER_DOWN + Math.max(0, path.length - 1) * FRAMES_A_POINT;
  return { arrives, gone: arrives + LIFT, end: arrives + LIFT + REST };
};

/** How long after its start the finger has finished the gesture along `path`. */
export const gestureMs = (path) => (timingOf(path).arrives / RATE) * 1000;

/** A Lottie animation of a fingertip that lands on the first point of `path`, follows it and lifts. One point is a tap. */
export function gestureAnimation({ width, height, path, radius, color }) {
  const { arrives, gone, end } = timingOf(path);
  const paint = fixed([...Color(color).unitArray().slice(0, 3), 1]);
  const stops = path.map(([x, y], index) => [FINGER_DOWN + index * FRAMES_A_POINT, [x, y, 0]]);
  const position = keyed([0, stops[0][1]], ...stops);
  const scale = (...frames) => keyed(...frames.map(([frame, percent]) => [frame, [percent, percent, 100]]));

  const disc = (index, fillOpacity, motion) => ({
    ty: 4,
    ind: index,
    ip: 0,
    op: end,
    st: 0,
    sr: 1,
    ks: { p: position, a: fixed([0, 0, 0]), r: fixed(0), ...motion },
    shapes: [
      { ty: 'el', d: 1, p: fixed([0, 0]), s: fixed([2 * radius, 2 * radius]) },
      { ty: 'st', c: paint, o: fixed(100), w: fixed(2.5), lc: 2, lj: 2 },
      { ty: 'fl', c: paint, o: fixed(fillOpacity), r: 1 },
    ],
  });

  const fingertip = disc(1, 35, {
    o: keyed([0, 0], [FINGER_DOWN / 2, 100], [arrives + LIFT / 2, 100], [gone, 0]),
    s: scale([0, 170], [FINGER_DOWN, 100], [arrives + LIFT / 2, 100], [gone, 140]),
  });
  const ripple = disc(2, 0, {
    o: keyed([FINGER_DOWN - 1, 0], [FINGER_DOWN, 80], [FINGER_DOWN + LIFT, 0]),
    s: scale([FINGER_DOWN, 100], [FINGER_DOWN + LIFT, 210]),
  });
  return {
    v: '5.7.0',
    fr: RATE,
    ip: 0,
    op: end,
    w: Math.round(width),
    h: Math.round(height),
    ddd: 0,
    assets: [],
    layers: [fingertip, ripple],
  };
}
