import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DividedCard } from '../../components/Card';
import { Group } from '../../components/Group';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { joinParts } from '../../cv/entryText';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { selectDraftCv } from '../../store/draftSelectors';
import { useAppSelector } from '../../store/hooks';
import { useIsTextLarge } from '../../theme';
import { CvDetailsSheet } from './CvDetailsSheet';
import { SectionIcon } from './SectionIcon';

export function CvOptionsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = useAppSelector(state => selectDraftCv(state).title);
  const language = useAppSelector(state => selectDraftCv(state).language);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isTextLarge = useIsTextLarge();
  const rowProps = {
    titleVariant: 'bodyStrong',
    lineCount: isTextLarge ? 2 : 1,
    trailing: <Icon name="chevron-forward" size="medium" color="mutedText" />,
  } as const;
  return (
    <Group caption={t('editor.options')}>
      <DividedCard>
        <Row
          {...rowProps}
          title={t('editor.details')}
          subtitle={joinParts(title, LANGUAGE_NAMES[language])}
          leading={<SectionIcon name="options-outline" />}
          onPress={() => setIsSheetOpen(true)}
        />
        <Row
          {...rowProps}
          title={t('editor.fillFromPdf')}
          subtitle={t('editor.hints.import')}
          leading={<SectionIcon name="document-attach-outline" />}
          onPress={() => navigation.navigate('Import')}
        />
      </DividedCard>
      <CvDetailsSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Group>
  );
}
