import { memo } from 'react';
import { FONTS } from '../../theme/index.js';
import { Path, Text } from './svg';

const ROUND = { strokeLinecap: 'round', strokeLinejoin: 'round' };

function ShapeElement({ shape, colours }) {
  const { d, text, x, y, fontSize, weight, strokeWidth, square, dash, opacity, transform } = shape;
  const fill = colours[shape.fill] ?? 'none';
  if (d === undefined) {
    // Android would give a text with `opacity` a bitmap of its own, as large as the board.
    return (
      <Text
        {...{ x, y, fontSize, fill, transform }}
        fillOpacity={opacity}
        fontFamily={FONTS[weight]}
        textAnchor="middle"
      >
        {text}
      </Text>
    );
  }
  const stroke = shape.stroke && {
    stroke: colours[shape.stroke],
    strokeWidth,
    strokeDasharray: dash ? [dash, dash] : undefined,
    ...(square ? { strokeLinecap: dash ? 'butt' : 'square' } : ROUND),
  };
  return <Path d={d} fill={fill} opacity={opacity} {...stroke} />;
}

const looksTheSame = (a, b) =>
  a.key === b.key &&
  a.d === b.d &&
  a.text === b.text &&
  a.fill === b.fill &&
  a.opacity === b.opacity &&
  a.transform === b.transform &&
  a.weight === b.weight &&
  a.x === b.x &&
  a.y === b.y &&
  a.fontSize === b.fontSize &&
  a.strokeWidth === b.strokeWidth;

const Shape = memo(ShapeElement, (a, b) => a.colours === b.colours && looksTheSame(a.shape, b.shape));

const Run = memo(
  function Run({ shapes, colours }) {
    return shapes.map((shape) => <Shape key={shape.key} shape={shape} colours={colours} />);
  },
  (a, b) =>
    a.colours === b.colours &&
    a.shapes.length === b.shapes.length &&
    a.shapes.every((shape, index) => looksTheSame(shape, b.shapes[index])),
);

/** Each layer's paths, and then its texts a line at a time. React passes over a whole run that has not changed. */
function runsOf(shapes) {
  const runs = new Map();
  for (const shape of shapes) {
    const key = shape.d === undefined ? `${shape.layer} ${shape.y}` : shape.layer;
    if (runs.has(key)) runs.get(key).push(shape);
    else runs.set(key, [shape]);
  }
  return [...runs];
}

/** A sketch's shapes, for inside an `Svg`. Only those that changed are drawn again. */
export const Shapes = memo(function Shapes({ shapes, colours }) {
  return runsOf(shapes).map(([key, run]) => <Run key={key} shapes={run} colours={colours} />);
});
