import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { styleOf } from '../../play/input/styles/index.js';
import { Tool, TOOL_ICONS, ToolRow } from './Tool.js';

/** What a stroke does with the palette on its first mark, and on the other. */
const CHOICES = {
  tints: [
    { icon: 'dots-grid', label: 'palette.dotted' },
    { icon: 'texture', label: 'palette.striped' },
  ],
  walls: [{ icon: TOOL_ICONS.walls, label: 'names.walls' }],
  claims: [
    { icon: TOOL_ICONS.claims, label: 'names.claims' },
    { icon: 'eraser', label: 'puzzle:palette.erase' },
  ],
};

/** Takes the palette's place, and its height, while a tool is in hand. */
export function ToolInHand({ session, tool }) {
  const { t } = useTranslation('tools');
  const other = useStore(session, ({ hand }) => hand.other);
  const choices = CHOICES[tool].map(({ icon, label }, index) => {
    const isOn = other === (index === 1);
    return <Tool key={label} icon={icon} label={t(label)} on={isOn} onPress={() => isOn || session.press('tool')} />;
  });
  const clear = tool === 'tints' && (
    <Tool icon="eraser" label={t('palette.clearTints')} onPress={() => session.press('erase', { shift: true })} />
  );
  const done = <Tool testID="tool-done" icon="check" label={t('done')} onPress={() => session.press('putDown')} />;
  return styleOf(session.getState().view).selects ? (
    <>
      <ToolRow>{choices}</ToolRow>
      <ToolRow end={done}>{clear}</ToolRow>
    </>
  ) : (
    <ToolRow end={done} isTall>
      {choices}
      {clear}
    </ToolRow>
  );
}
