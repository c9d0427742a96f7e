import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { TextField } from '../../components/TextField';
import type { Candidate, FieldCandidate } from '../../cv/importCandidates';
import { normalizeLine } from '../../cv/normalization';
import { findTextFieldError } from '../../cv/validation';
import { useFieldErrorMessage } from '../../hooks/useFieldErrorMessage';
import { useServices } from '../../hooks/useServices';
import { FADE_DURATION_MS } from '../../theme';
import { EntryForm } from '../entryForm/EntryForm';
import { FormScreen } from '../entryForm/FormScreen';

interface FormProps<Value> {
  candidate: Value;
  /** Receives the candidate only when it is valid. */
  onSubmit: (candidate: Value) => void;
  onClose: () => void;
}

/** Covers the review, which stays mounted and so keeps its scroll position. */
export function CandidateForm({ candidate, onSubmit, onClose }: FormProps<Candidate>) {
  return (
    <Animated.View entering={FadeInDown.duration(FADE_DURATION_MS)} style={StyleSheet.absoluteFill}>
      {'field' in candidate ? (
        <FieldForm candidate={candidate} onSubmit={onSubmit} onClose={onClose} />
      ) : (
        <EntryForm
          isValidatedAtStart
          entry={candidate.entry}
          onSubmit={entry => onSubmit({ ...candidate, entry })}
          onClose={onClose}
        />
      )}
    </Animated.View>
  );
}

function FieldForm({ candidate, onSubmit, onClose }: FormProps<FieldCandidate>) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const getErrorMessage = useFieldErrorMessage();
  const [typedText, setTypedText] = useState(candidate.text);
  const text = normalizeLine(typedText);
  const error = text ? findTextFieldError(candidate.field, text) : { code: 'required' as const };
  const initialError = findTextFieldError(candidate.field, candidate.text);
  const label = t(`common.fields.${candidate.field}`);
  const isEmail = candidate.field === 'email';
  return (
    <FormScreen
      title={label}
      isDirty={typedText !== candidate.text}
      onSubmit={() => (error ? haptics.playEffect('error') : onSubmit({ ...candidate, text }))}
      onClose={onClose}
    >
      {/* Above the field, because a long summary pushes the field's own error off the screen. */}
      {initialError?.limit !== undefined && (
        <Banner
          tone={error ? 'warning' : 'success'}
          icon={error ? 'create-outline' : 'checkmark-circle-outline'}
          message={`${getErrorMessage(initialError)} (${text.length}/${initialError.limit})`}
        />
      )}
      <Card>
        <TextField
          isLabelHidden
          label={label}
          value={typedText}
          error={getErrorMessage(error)}
          multiline={!isEmail}
          inputMode={isEmail ? 'email' : 'text'}
          autoCapitalize={isEmail ? 'none' : 'sentences'}
          onChangeText={setTypedText}
        />
      </Card>
    </FormScreen>
  );
}
