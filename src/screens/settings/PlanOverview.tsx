import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Card, Divider, IconAvatar, Text} from '../../components';
import {useMembership} from '../../hooks';
import {spacing} from '../../theme';
import {PointList} from './PointList';
import {usePlanSummary} from './usePlanSummary';

const STATUS_AVATARS = {
  trial: {icon: 'timer-sand', tone: 'primary'},
  active: {icon: 'check-decagram-outline', tone: 'success'},
  expired: {icon: 'timer-sand-complete', tone: 'warning'},
} as const;

const BENEFITS = ['team', 'cash', 'review'] as const;

export function PlanOverview(): ReactElement {
  const {t} = useTranslation('plan');
  const status = useMembership().organization.plan_status;
  const {title, detail} = usePlanSummary();
  return (
    <Card>
      <View style={styles.summary}>
        <IconAvatar {...STATUS_AVATARS[status]} size={56} />
        <View style={styles.text}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textSecondary">{detail}</Text>
        </View>
      </View>
      <Divider />
      <Text variant="label">{t('benefits.title')}</Text>
      <PointList
        icon="check"
        color="success"
        points={BENEFITS.map(benefit => t(`benefits.${benefit}`))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
