import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../theme/index.js';
import { Button } from './Button.js';
import { Sheet } from './Sheet.js';
import { Text } from './Text.js';

/** Asks before something is lost. `action` labels the button that goes ahead. */
export function ConfirmSheet({ question, about, action, onConfirm, onClose }) {
  const { t } = useTranslation();
  function confirm() {
    onClose();
    onConfirm();
  }
  return (
    <Sheet testID="confirm" label={question} onClose={onClose}>
      <Text role="heading" variant="title">
        {question}
      </Text>
      <Text>{about}</Text>
      <View style={styles.buttons}>
        <Button label={t('common.cancel')} onPress={onClose} />
        <Button kind="danger" label={action} onPress={confirm} />
      </View>
    </Sheet>
  );
}

// Cancel is first for the focus, and lowest for the second tap of a double tap.
const styles = createStyles({ buttons: { flexDirection: 'column-reverse', gap: 12 } });
