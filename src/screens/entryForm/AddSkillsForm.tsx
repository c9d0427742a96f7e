import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { TextField } from '../../components/TextField';
import { findNewSkills } from '../../cv/pastedLists';
import { LIMITS, type SkillItem } from '../../generated';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme';
import { FormScreen } from './FormScreen';

interface AddSkillsFormProps {
  skills: SkillItem[];
  onSubmit: (names: string[]) => void;
  onClose: () => void;
}

/** Takes several skills at once, and shows how the text will be split. */
export function AddSkillsForm({ skills, onSubmit, onClose }: AddSkillsFormProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [text, setText] = useState('');
  const names = findNewSkills(text, skills);
  const maxLength = LIMITS.textLength.skill;
  const longName = names.find(name => name.length > maxLength);
  const remainingCount = LIMITS.itemCount.skills - skills.length;

  let error: string | undefined;
  if (longName !== undefined) {
    error = t('entry.skillTooLong', { name: longName.slice(0, maxLength), limit: maxLength });
  } else if (names.length > remainingCount) {
    error = t('entry.tooManySkills', {
      limit: LIMITS.itemCount.skills,
      excess: names.length - remainingCount,
    });
  }

  function submitForm() {
    if (error !== undefined) {
      haptics.playEffect('error');
    } else if (names.length === 0) {
      onClose();
    } else {
      onSubmit(names);
    }
  }

  return (
    <FormScreen
      title={t('editor.add.skills')}
      isDirty={names.length > 0}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Card>
        <TextField
          label={t('entry.skillList')}
          placeholder={t('entry.skillExample')}
          multiline
          autoFocus
          value={text}
          error={error}
          onChangeText={setText}
        />
      </Card>
      <AppText variant="secondary" color="mutedText" style={styles.hint}>
        {t('entry.skillHint')}
      </AppText>
      <View style={styles.preview}>
        {names.slice(0, remainingCount).map(name => (
          <Badge
            key={name}
            label={name}
            icon="add"
            tone={name.length > maxLength ? 'danger' : 'success'}
          />
        ))}
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.xs },
  preview: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
