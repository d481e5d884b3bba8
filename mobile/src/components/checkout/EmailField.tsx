import { EmailSchema, suggestEmailCorrection } from '@farhop/core';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import TextButton from '../common/TextButton';
import TextField from '../common/TextField';

export type EmailForm = { email: string };

type Props = {
  control: Control<EmailForm>;
  label: string;
  hasAutoFocus?: boolean;
  onChange?: (email: string) => void;
  onSubmit?: () => void;
};

export default function EmailField({
  control,
  label,
  hasAutoFocus,
  onChange,
  onSubmit,
}: Props): ReactElement {
  const { t } = useTranslation();

  function validateEmail(email: string): string | true {
    if (email.trim() === '') return t('checkout.emailRequired');
    return v.is(EmailSchema, email) || t('checkout.emailInvalid');
  }
  const { field, fieldState } = useController({
    control,
    name: 'email',
    rules: { validate: validateEmail },
  });
  const { ref, value, onBlur } = field;
  const suggestion = suggestEmailCorrection(value);

  function changeEmail(email: string): void {
    field.onChange(email);
    onChange?.(email);
  }

  return (
    <View>
      <TextField
        ref={ref}
        label={label}
        icon="mail-outline"
        placeholder={t('checkout.emailPlaceholder')}
        value={value}
        errorMessage={fieldState.error?.message}
        onChangeText={changeEmail}
        onBlur={onBlur}
        onSubmitEditing={onSubmit}
        autoFocus={hasAutoFocus}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        style={styles.input}
      />
      {suggestion && (
        <TextButton
          label={t('checkout.emailSuggestion', { email: suggestion })}
          onPress={() => changeEmail(suggestion)}
          style={styles.suggestion}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { writingDirection: 'ltr' },
  suggestion: { alignSelf: 'flex-start' },
});
