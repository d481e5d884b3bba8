import { findAccessToken } from '@farhop/core';
import { useNavigation } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import TextButton from '../common/TextButton';
import TextField from '../common/TextField';

/** Opens an order link as soon as its text contains one. */
export default function OrderLinkField(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function handleText(enteredText: string, { isComplete }: { isComplete: boolean }): void {
    const accessToken = findAccessToken(enteredText);
    setText(accessToken ? '' : enteredText);
    setIsInvalid(isComplete && !accessToken);
    if (accessToken) navigation.navigate('OrderLink', { accessToken });
  }

  async function pasteText(): Promise<void> {
    // An unreadable clipboard gets the same advice as an empty one.
    handleText(await getStringAsync().catch(() => ''), { isComplete: true });
  }

  return (
    <TextField
      label={t('recover.link.label')}
      isLabelHidden
      placeholder={t('recover.link.label')}
      icon="link-outline"
      value={text}
      errorMessage={isInvalid ? t('recover.link.invalid') : undefined}
      onChangeText={(changedText) => handleText(changedText, { isComplete: false })}
      onBlur={() => text !== '' && setIsInvalid(true)}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      accessory={
        <TextButton
          label={t('recover.link.paste')}
          onPress={() => void pasteText()}
          style={styles.pasteButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ pasteButton: { paddingEnd: spacing.lg } });
