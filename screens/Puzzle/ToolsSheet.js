import { useTranslation } from 'react-i18next';
import { FIRST_FOCUS } from '../../components/focus';
import { Row } from '../../components/Row.js';
import { Section } from '../../components/Section.js';
import { Sheet } from '../../components/Sheet.js';
import { cellsOf } from '../../play/game.js';
import { toolsOf } from '../../play/input/tools.js';
import { isTrying } from '../../play/trial.js';
import { useSideBySide } from './Layout.js';
import { TOOL_ICONS } from './Tool.js';
import { useMainFocus } from './useMainFocus.js';

const RESTART = { name: 'restart', action: 'restart' };

/** The rarer tools. Choosing one closes the sheet, puts down the tool in hand, and does what its key does. */
export function ToolsSheet({ session, commands }) {
  const { t } = useTranslation('tools');
  const { view } = session.getState();
  const { margins } = useSideBySide(view.puzzle);
  const first = useMainFocus(session);
  const isBlank = !Object.values(cellsOf(view)).some((layer) => layer.some(Boolean));
  const close = () => session.showSheet(null);
  function use(action) {
    close();
    const { tool, isDigitFirst } = session.getState().hand;
    if (tool || (isDigitFirst && action === 'deselect')) session.press('putDown');
    if (action in commands) commands[action]();
    else session.press(action);
  }
  return (
    <Sheet label={t('title')} margins={margins} testID="tools-sheet" onClose={close}>
      <Section>
        {[...toolsOf(view.type, isTrying(view)), ...(isBlank ? [] : [RESTART])].map(({ name, action }, index) => (
          <Row
            key={name}
            testID={`tool-${name}`}
            {...(index === 0 && { ref: first, ...FIRST_FOCUS })}
            icon={TOOL_ICONS[name]}
            label={t(`names.${name}`)}
            detail={t(`about.${name}`)}
            onPress={() => use(action)}
          />
        ))}
      </Section>
    </Sheet>
  );
}
