import type { ComponentType } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, DividedCard } from '../../components/Card';
import { detectLinkKind } from '../../cv/items';
import { CV_LABELS } from '../../cv/labels';
import type { ListSection } from '../../cv/sections';
import { LIMITS } from '../../generated';
import { useLanguage } from '../../hooks/useLanguage';
import { ChoiceField } from './ChoiceField';
import { DateFields } from './DateFields';
import { FormTextField, URL_INPUT_PROPS } from './FormTextField';
import type { EntryFormValues } from './formValues';
import { HighlightFields } from './HighlightFields';

function ExperienceFields() {
  const { t } = useTranslation();
  return (
    <>
      <DividedCard>
        <FormTextField
          isFirst
          name="item.role"
          nextName="item.organization"
          label={t('entry.role')}
          placeholder={t('entry.placeholders.role')}
        />
        <FormTextField
          name="item.organization"
          nextName="item.city"
          label={t('entry.organization')}
          placeholder={t('entry.placeholders.organization')}
        />
        <FormTextField
          name="item.city"
          label={t('entry.city')}
          placeholder={t('entry.placeholders.city')}
          isOptional
        />
      </DividedCard>
      <DateFields section="experience" />
      <HighlightFields />
    </>
  );
}

function EducationFields() {
  const { t } = useTranslation();
  return (
    <>
      <DividedCard>
        <FormTextField
          isFirst
          name="item.school"
          nextName="item.degree"
          label={t('entry.school')}
          placeholder={t('entry.placeholders.school')}
        />
        <FormTextField
          name="item.degree"
          nextName="item.field"
          label={t('entry.degree')}
          placeholder={t('entry.placeholders.degree')}
          isOptional
        />
        <FormTextField
          name="item.field"
          label={t('entry.fieldOfStudy')}
          placeholder={t('entry.placeholders.fieldOfStudy')}
          isOptional
        />
      </DividedCard>
      <DateFields section="education" />
    </>
  );
}

function SkillFields() {
  const { t } = useTranslation();
  return (
    <Card>
      <FormTextField
        isFirst
        name="item.name"
        label={t('entry.titles.skills')}
        autoCapitalize="sentences"
        maxCharacterCount={LIMITS.textLength.skill}
      />
    </Card>
  );
}

function ProjectFields() {
  const { t } = useTranslation();
  return (
    <DividedCard>
      <FormTextField
        isFirst
        name="item.name"
        nextName="item.description"
        label={t('entry.projectName')}
        placeholder={t('entry.placeholders.projectName')}
      />
      <FormTextField
        name="item.description"
        label={t('entry.description')}
        placeholder={t('entry.placeholders.description')}
        isOptional
        multiline
        autoCapitalize="sentences"
        maxCharacterCount={LIMITS.textLength.description}
      />
      <FormTextField
        name="item.url"
        label={t('entry.url')}
        placeholder={t('entry.placeholders.projectUrl')}
        isOptional
        {...URL_INPUT_PROPS}
      />
    </DividedCard>
  );
}

function LanguageFields() {
  const { t } = useTranslation();
  const { levels } = CV_LABELS[useLanguage()];
  return (
    <>
      <Card>
        <FormTextField
          isFirst
          name="item.language"
          label={t('entry.titles.languages')}
          placeholder={t('entry.placeholders.language')}
        />
      </Card>
      <ChoiceField name="item.level" label={t('entry.level')} options={levels} />
    </>
  );
}

function ReferenceFields() {
  const { t } = useTranslation();
  return (
    <DividedCard>
      <FormTextField
        isFirst
        name="item.name"
        nextName="item.position"
        label={t('common.fields.fullName')}
        placeholder={t('entry.placeholders.referenceName')}
      />
      <FormTextField
        name="item.position"
        nextName="item.contact"
        label={t('entry.position')}
        placeholder={t('entry.placeholders.position')}
        isOptional
      />
      <FormTextField
        name="item.contact"
        label={t('entry.contact')}
        placeholder={t('entry.placeholders.contact')}
        isOptional
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="email"
      />
    </DividedCard>
  );
}

function LinkFields() {
  const { t } = useTranslation();
  const { linkKinds } = CV_LABELS[useLanguage()];
  const { setValue } = useFormContext<EntryFormValues>();

  function selectDetectedKind(url: string) {
    const kind = detectLinkKind(url);
    if (kind !== undefined) {
      setValue('item.kind', kind);
    }
  }

  return (
    <>
      <Card>
        <FormTextField
          isFirst
          name="item.url"
          label={t('entry.url')}
          placeholder={t('entry.placeholders.linkUrl')}
          onChangeText={selectDetectedKind}
          {...URL_INPUT_PROPS}
        />
      </Card>
      <ChoiceField name="item.kind" label={t('entry.linkKind')} options={linkKinds} />
    </>
  );
}

export const SECTION_FIELDS: Record<ListSection, ComponentType> = {
  experience: ExperienceFields,
  education: EducationFields,
  skills: SkillFields,
  projects: ProjectFields,
  languages: LanguageFields,
  references: ReferenceFields,
  links: LinkFields,
};
