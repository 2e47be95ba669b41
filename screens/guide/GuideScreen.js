import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { TypeIcon } from '../../components/TypeIcon.js';
import { TYPES } from '../../puzzles/index.js';
import { TechniqueLesson } from './TechniqueLesson.js';
import { TypeGuide } from './TypeGuide.js';

/** The list of types, one `type`'s guide, or one `technique` of it. */
export function GuideScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { type, technique, first } = route.params ?? {};
  if (technique) return <TechniqueLesson {...{ type, technique, first }} />;
  if (type) return <TypeGuide type={type} />;
  return (
    <Screen testID="guide-index" title={t('guide.title')}>
      <Section>
        {TYPES.map(({ id }) => (
          <LinkRow
            key={id}
            leading={<TypeIcon type={id} size={40} />}
            label={t(`${id}:name`)}
            detail={t(`${id}:tagline`)}
            onPress={() => navigation.push('Guide', { type: id })}
          />
        ))}
      </Section>
    </Screen>
  );
}
