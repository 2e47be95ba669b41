import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button.js';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { Text } from '../../components/Text.js';
import { showToast } from '../../components/Toast.js';
import { useSync } from '../../stores/index.js';
import { EnterCode } from './EnterCode.js';
import { ShowCode } from './ShowCode.js';

function Status() {
  const { t } = useTranslation('sync');
  const { devices, waiting, problem, syncNow } = useSync();
  let detail = t(waiting > 0 ? 'devices.waiting' : 'devices.upToDate');
  if (devices === null) detail = t('devices.syncing');
  if (problem) detail = t(`problems.${problem}`);
  return (
    <Section testID="sync-status">
      <Row
        icon={problem ? 'cloud-alert-outline' : 'cloud-check-outline'}
        label={devices === null ? t('devices.on') : t('devices.count', { count: devices })}
        detail={detail}
      >
        <IconButton icon="sync" label={t('devices.syncNow')} onPress={syncNow} />
      </Row>
    </Section>
  );
}

/** A button that asks before it runs the sync store's `action`. Its strings are under `name`. */
function ConfirmedAction({ action, name = action, kind }) {
  const { t } = useTranslation('sync');
  const [stage, setStage] = useState('idle');
  const say = (part) => t(`devices.${name}.${part}`);

  async function confirm() {
    setStage('busy');
    const { problem } = await useSync.getState()[action]();
    setStage('idle');
    showToast(problem ? t(`problems.${problem}`) : say('done'), { error: Boolean(problem) });
  }

  return (
    <>
      <Button kind={kind} label={say('action')} busy={stage === 'busy'} onPress={() => setStage('asking')} />
      {stage === 'asking' && (
        <ConfirmSheet
          question={say('question')}
          about={say('about')}
          action={say('confirm')}
          onConfirm={confirm}
          onClose={() => setStage((now) => (now === 'asking' ? 'idle' : now))}
        />
      )}
    </>
  );
}

export function DevicesScreen() {
  const { t } = useTranslation('sync');
  const linked = useSync((sync) => sync.linked);
  const ended = useSync((sync) => sync.ended);
  return (
    <Screen testID="devices" title={t('devices.title')}>
      {linked ? <Status /> : <Text tone="muted">{t(ended === 'deleted' ? 'problems.deleted' : 'devices.intro')}</Text>}
      {/* First, so that the keyboard does not cover its field. */}
      <EnterCode />
      <ShowCode />
      {linked && <ConfirmedAction action="unlink" />}
      <ConfirmedAction action="deleteData" name={ended === 'left' ? 'deleteOwnData' : 'deleteData'} kind="danger" />
    </Screen>
  );
}
