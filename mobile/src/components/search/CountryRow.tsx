import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '../../hooks/useLocalizer';
import { sizes, spacing } from '../../theme';
import Flag from '../artwork/Flag';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Touchable from '../common/Touchable';

export type Availability = 'addable' | 'added' | 'notCovered' | 'routeFull';

type Props = {
  countryCode: string;
  availability: Availability;
  /** Why the country is listed, unless its name shows that. */
  reason: string | null;
  onPress: () => void;
};

export default function CountryRow({
  countryCode,
  availability,
  reason,
  onPress,
}: Props): ReactElement {
  const { t, formatter } = useLocalizer();
  const name = formatter.formatCountry(countryCode);
  const isAddable = availability === 'addable';
  const status =
    availability === 'added' || availability === 'notCovered' ? t(`search.${availability}`) : null;

  return (
    <Touchable
      label={formatter.formatList([name, reason, status].filter((part) => part !== null))}
      disabled={!isAddable}
      onPress={onPress}
      style={styles.row}
    >
      <Row gap="md" style={status !== null && styles.wrapping}>
        <Flag countryCode={countryCode} size={32} />
        <View style={styles.text}>
          <AppText variant="subtitle" color={isAddable ? 'text' : 'mutedText'}>
            {name}
          </AppText>
          {reason !== null && (
            <AppText variant="caption" color="mutedText">
              {reason}
            </AppText>
          )}
        </View>
        {status !== null && (
          <Chip label={status} tone={availability === 'added' ? 'success' : 'neutral'} />
        )}
        {isAddable && <Icon name="add" size={22} color="accent" />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, paddingVertical: spacing.sm },
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
});
