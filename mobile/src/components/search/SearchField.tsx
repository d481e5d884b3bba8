import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import Icon from '../common/Icon';
import TextField from '../common/TextField';
import Touchable from '../common/Touchable';

type Props = {
  /** The placeholder and the accessible name. */
  label: string;
  query: string;
  onChange: (query: string) => void;
  onSubmit?: () => void;
  ref?: Ref<TextInput>;
};

export default function SearchField({
  label,
  query,
  onChange,
  onSubmit,
  ref,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      ref={ref}
      role="searchbox"
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search"
      value={query}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      accessory={
        query !== '' && (
          <Touchable
            label={t('search.clear')}
            onPress={() => onChange('')}
            style={styles.clearButton}
          >
            <Icon name="close-circle" color="mutedText" />
          </Touchable>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ clearButton: { alignItems: 'center' } });
