import {
  BASE_MB_PER_DAY,
  estimateData,
  type Habit,
  HABIT_ASSUMPTIONS,
  HABITS,
  MAX_DAYS,
  MIN_DAYS,
} from '@farhop/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalizer } from '../../hooks/useLocalizer';
import { createAdjustableProps } from '../../lib/adjustableProps';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import BottomSheet from '../common/BottomSheet';
import Button from '../common/Button';
import CheckRow from '../common/CheckRow';
import Divider from '../common/Divider';
import Notice from '../common/Notice';
import Row from '../common/Row';
import StepButton from './StepButton';

type Props = {
  days: number;
  isVisible: boolean;
  onChangeDays: (days: number) => void;
  onChoose: (dataGb: number) => void;
  onClose: () => void;
};

export default function EstimateSheet({
  days,
  isVisible,
  onChangeDays,
  onChoose,
  onClose,
}: Props): ReactElement {
  const { t, formatter } = useLocalizer();
  const [habits, setHabits] = useState<Habit[]>(['maps']);
  const { dataGb, mbPerDay, exceedsLimit } = estimateData(habits, days);
  const amount = formatter.formatNumber(dataGb);
  const daysText = t('common.days', { count: days });
  useAnnouncement(isVisible ? t('common.gb', { amount }) : undefined);

  function toggleHabit(habit: Habit): void {
    setHabits(
      habits.includes(habit) ? habits.filter((other) => other !== habit) : [...habits, habit],
    );
  }

  function renderHabit(habit: Habit): ReactElement {
    const { minutesPerDay: minutes, mbPerDay: megabytes } = HABIT_ASSUMPTIONS[habit];
    const name = t(`estimate.${habit}`);
    const assumption = t('estimate.assumption', { minutes, megabytes });
    return (
      <CheckRow
        key={habit}
        label={formatter.formatList([name, assumption])}
        isChecked={habits.includes(habit)}
        onPress={() => toggleHabit(habit)}
      >
        <AppText variant="label">{name}</AppText>
        <AppText variant="caption" color="mutedText">
          {assumption}
        </AppText>
      </CheckRow>
    );
  }

  return (
    <BottomSheet title={t('estimate.title')} isVisible={isVisible} onClose={onClose}>
      <AppText color="mutedText">{t('estimate.question')}</AppText>
      <View>{HABITS.map(renderHabit)}</View>
      <Divider />
      {/* The sheet grows upwards, so a notice here does not move the stepper. */}
      {exceedsLimit && <Notice tone="warning" title={t('estimate.overLimit')} />}
      <View style={styles.result}>
        <Row>
          <StepButton
            icon="remove"
            label={t('plan.decrease', { name: t('plan.days') })}
            isDisabled={days <= MIN_DAYS}
            onPress={() => onChangeDays(days - 1)}
          />
          <View
            {...createAdjustableProps({
              label: t('plan.days'),
              value: days,
              min: MIN_DAYS,
              max: MAX_DAYS,
              valueText: daysText,
              onChange: onChangeDays,
            })}
            style={styles.days}
          >
            <AppText variant="title" isCentered>
              {daysText}
            </AppText>
          </View>
          <StepButton
            icon="add"
            label={t('plan.increase', { name: t('plan.days') })}
            isDisabled={days >= MAX_DAYS}
            onPress={() => onChangeDays(days + 1)}
          />
        </Row>
        <AppText variant="caption" color="mutedText" isCentered>
          {t('estimate.basis', { megabytes: mbPerDay, baseMegabytes: BASE_MB_PER_DAY })}
        </AppText>
      </View>
      <Button
        label={t('estimate.apply', { amount })}
        onPress={() => {
          onChoose(dataGb);
          onClose();
        }}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ result: { gap: spacing.sm }, days: { flex: 1 } });
