import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { LinkRow, Row } from '../../components/Row.js';
import { Section } from '../../components/Section.js';
import { Sheet } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';

/** A row that shows its choice, and opens a sheet of `options`, each `{ value, label, detail? }`. */
export function ChoiceRow({ icon, label, options, value, onChange }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const current = options.find((option) => option.value === value) ?? options[0];
  const close = () => setOpen(false);

  function choose(option) {
    close();
    onChange(option.value);
  }

  return (
    <>
      <LinkRow icon={icon} label={label} detail={current.label} onPress={() => setOpen(true)} />
      {open && (
        <Sheet label={label} onClose={close}>
          <Text role="heading" variant="title">
            {label}
          </Text>
          <Section role="radiogroup" aria-label={label}>
            {options.map((option) => (
              <Row
                key={option.label}
                role="radio"
                aria-checked={option === current}
                label={option.label}
                detail={option.detail}
                onPress={() => choose(option)}
              >
                {option === current && <Icon name="check" tone="primary" />}
              </Row>
            ))}
          </Section>
          <Button label={t('common.cancel')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
