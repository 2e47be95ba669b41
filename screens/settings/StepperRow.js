import { announce } from '../../components/announce';
import { IconButton } from '../../components/Button.js';
import { Row } from '../../components/Row.js';

/** A number moved in steps by two buttons, which a remote can press where it could not drag a slider. */
export function StepperRow({ value, min, max, step, describe, lessLabel, moreLabel, onChange, ...row }) {
  function move(by) {
    const next = Math.min(max, Math.max(min, value + by));
    onChange(next);
    announce(describe(next));
  }

  // At either end the button stays enabled, or it would drop the focus.
  return (
    <Row detail={describe(value)} {...row}>
      <IconButton icon="minus" label={lessLabel} onPress={() => move(-step)} />
      <IconButton icon="plus" label={moreLabel} onPress={() => move(step)} />
    </Row>
  );
}
