import { createRef, Fragment, memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput, TextInputProps } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Divider } from '../../components/Card';
import { getInitials } from '../../cv/initials';
import { PERSONAL_FIELDS, type PersonalField } from '../../cv/sections';
import { LIMITS } from '../../generated';
import { selectDraftCv } from '../../store/draftSelectors';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { usePhotoUri } from '../../store/usePhotoUri';
import { DraftField } from './DraftField';
import { PhotoRow } from './PhotoRow';
import { SectionCard } from './SectionCard';

const INPUT_PROPS: Record<PersonalField, TextInputProps> = {
  fullName: { autoCapitalize: 'words', autoComplete: 'name', autoCorrect: false },
  headline: { autoCapitalize: 'words', autoComplete: 'organization-title' },
  email: { autoCapitalize: 'none', autoComplete: 'email', autoCorrect: false, inputMode: 'email' },
  phone: { autoComplete: 'tel', inputMode: 'tel' },
  location: { autoCapitalize: 'words' },
};

interface PersonalCardProps {
  focusField?: PersonalField;
}

export function PersonalCard({ focusField }: PersonalCardProps) {
  const { t } = useTranslation();
  const store = useAppStore();
  const [wasBlank] = useState(() => selectDraftCv(store.getState()).fullName === '');
  const fullName = useAppSelector(state => selectDraftCv(state).fullName.trim());
  const headline = useAppSelector(state => selectDraftCv(state).headline?.trim());
  const language = useAppSelector(state => selectDraftCv(state).language);
  const photoUri = usePhotoUri(useAppSelector(state => selectDraftCv(state).photoKey));
  const label = t('common.personalSection');
  return (
    <SectionCard
      label={label}
      title={fullName || label}
      subtitle={headline || t('editor.hints.personal')}
      leading={<Avatar photoUri={photoUri} initials={getInitials(fullName, language)} />}
      isInitiallyExpanded={wasBlank}
      isExpansionRequested={focusField !== undefined}
    >
      <PersonalFields focusField={focusField} />
    </SectionCard>
  );
}

/** Memoized, because the card's header renders again for each keystroke in the name. */
const PersonalFields = memo(function PersonalFieldList({ focusField }: PersonalCardProps) {
  const { t } = useTranslation();
  const [fields] = useState(() =>
    PERSONAL_FIELDS.map(field => ({ field, inputRef: createRef<TextInput>() })),
  );
  return (
    <>
      {fields.map(({ field, inputRef }, index) => {
        const nextInputRef = fields[index + 1]?.inputRef;
        return (
          <Fragment key={field}>
            <DraftField
              field={field}
              inputRef={inputRef}
              placeholder={t(`editor.placeholders.${field}`)}
              isFocusRequested={field === focusField}
              maxCharacterCount={LIMITS.textLength[field === 'email' ? 'email' : 'line']}
              {...INPUT_PROPS[field]}
              {...(nextInputRef && {
                enterKeyHint: 'next',
                submitBehavior: 'submit',
                onSubmitEditing: () => nextInputRef.current?.focus(),
              })}
            />
            <Divider />
          </Fragment>
        );
      })}
      <PhotoRow />
    </>
  );
});
