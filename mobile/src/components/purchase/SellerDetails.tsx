import * as Linking from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Row from '../common/Row';
import TextButton from '../common/TextButton';

export default function SellerDetails(): ReactElement {
  const { t } = useTranslation();
  const { config, crashReporter } = useServices();
  const { name, address, supportEmail, termsUrl, privacyUrl } = config.seller;
  const openUrl = (url: string): void => void Linking.openURL(url).catch(crashReporter.reportError);

  return (
    <View style={styles.container}>
      <AppText variant="caption" color="mutedText" isCentered>
        {t('common.soldBy', { name, address })}
      </AppText>
      <AppText variant="caption" color="mutedText" isCentered selectable>
        {supportEmail}
      </AppText>
      <Row gap="xl" style={styles.links}>
        <TextButton label={t('common.terms')} onPress={() => openUrl(termsUrl)} />
        <TextButton label={t('common.privacy')} onPress={() => openUrl(privacyUrl)} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // The automatic margin moves it to the bottom of a screen that has free space.
  container: { marginTop: 'auto', paddingTop: spacing.sm, paddingHorizontal: spacing.xl },
  links: { justifyContent: 'center', flexWrap: 'wrap' },
});
