import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from '../../components/announce';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FIRST_FOCUS } from '../../components/focus';
import { SectionTitle } from '../../components/Section.js';
import { Text } from '../../components/Text.js';
import { showToast } from '../../components/Toast.js';
import { MINUTE_MS } from '../../play/dates.js';
import { useSync } from '../../stores/index.js';
import { createStyles } from '../../theme/index.js';

const WATCH_MS = 3000;

/** While a code is on show, watches for the other device. Calls `setOffer(null)` once the code is of no more use. */
function useOfferEnd(offer, setOffer) {
  const { t } = useTranslation('sync');
  useEffect(() => {
    if (!offer) return undefined;
    const watching = setInterval(useSync.getState().syncNow, WATCH_MS);
    const expiry = setTimeout(() => setOffer(null), offer.expiresInMs);
    const unsubscribe = useSync.subscribe(({ linked, isAwaitingLink, devices }, before) => {
      const joined = before.linked ? before.devices !== null && devices > before.devices : linked;
      if (joined) showToast(t('devices.linked'));
      if (joined || !(linked || isAwaitingLink)) setOffer(null);
    });
    return () => {
      clearInterval(watching);
      clearTimeout(expiry);
      unsubscribe();
    };
  }, [offer, setOffer, t]);
}

export function ShowCode() {
  const { t } = useTranslation('sync');
  const [offer, setOffer] = useState(null);
  const [busy, setBusy] = useState(false);
  useOfferEnd(offer, setOffer);

  async function ask() {
    setBusy(true);
    const answer = await useSync.getState().createCode();
    setBusy(false);
    if (answer.problem) return showToast(t(`problems.${answer.problem}`), { error: true });
    setOffer(answer);
    announce([...answer.code].join(' '));
  }

  return (
    <>
      <SectionTitle>{t('devices.showTitle')}</SectionTitle>
      <Card style={styles.card}>
        {offer && (
          <>
            <Text testID="link-code" variant="display" center selectable>
              {offer.code}
            </Text>
            <Text variant="caption" tone="muted" center>
              {t('devices.codeHelp', { minutes: offer.expiresInMs / MINUTE_MS })}
            </Text>
          </>
        )}
        <Button
          kind={offer ? 'outline' : 'primary'}
          label={t(offer ? 'devices.newCode' : 'devices.showCode')}
          busy={busy}
          onPress={ask}
          {...FIRST_FOCUS}
        />
      </Card>
    </>
  );
}

const styles = createStyles({
  card: { gap: 10 },
});
