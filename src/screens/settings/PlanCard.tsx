import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Card, ProgressBar, Text, TextLink} from '../../components';
import {useMembership} from '../../hooks';
import {spacing} from '../../theme';
import {usePlanSummary} from './usePlanSummary';

const TRIAL_DAY_COUNT = 14;

export function PlanCard(): ReactElement {
  const {t} = useTranslation('plan');
  const navigation = useNavigation();
  const {role, organization} = useMembership();
  const {title, detail} = usePlanSummary();
  const status = organization.plan_status;
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text
            variant="label"
            color={status === 'expired' ? 'danger' : 'text'}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        </View>
        {role === 'admin' && !organization.is_closing && (
          <TextLink
            label={t(status === 'active' ? 'details' : 'subscribe')}
            onPress={() => navigation.navigate('Subscribe')}
            style={styles.link}
          />
        )}
      </View>
      {status === 'trial' && (
        <ProgressBar
          fraction={organization.trial_days_remaining / TRIAL_DAY_COUNT}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
  link: {marginVertical: -spacing.sm},
});
