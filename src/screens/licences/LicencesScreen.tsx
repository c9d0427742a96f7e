import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { BackButton } from '../../components/BackButton';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListSeparator } from '../../components/ListSeparator';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useContentStyle } from '../../components/ScreenScrollView';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SPACING } from '../../theme';
import { getFontLicences, getLibraryLicences, type Licence } from './licenceData';

const KINDS = ['fonts', 'libraries'] as const;

export function LicencesScreen() {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const [licences] = useState(() => ({
    fonts: getFontLicences(),
    libraries: getLibraryLicences(),
  }));
  const [kind, setKind] = useState<(typeof KINDS)[number]>('fonts');
  const title = t('settings.licences.title');
  return (
    <Screen
      header={
        <>
          <ScreenHeader title={title} leading={<BackButton />} />
          <SegmentedControl
            label={title}
            options={KINDS.map(value => ({ value, label: t(`settings.licences.${value}`) }))}
            value={kind}
            onChange={setKind}
          />
        </>
      }
    >
      <FlatList
        key={kind}
        data={licences[kind]}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <LicenceCard licence={item} />}
        ItemSeparatorComponent={ListSeparator}
        contentContainerStyle={[contentStyle, styles.list]}
      />
    </Screen>
  );
}

function LicenceCard({ licence }: { licence: Licence }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card>
      <Row
        title={licence.name}
        subtitle={licence.licenceId}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size="medium" color="mutedText" />
        }
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText selectable variant="secondary" color="mutedText" style={styles.text}>
          {licence.text}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  text: { paddingBottom: SPACING.lg },
});
